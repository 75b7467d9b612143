import { createNativeStackNavigator } from '@react-navigation/native-stack';
import useRuntime from '../../common/hooks/useRuntime';
import { colors } from '../../common/theme';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerTitleAlign: 'center',
  headerTintColor: colors.text,
  headerTitleStyle: { fontWeight: '700' },
  headerBackButtonDisplayMode: 'minimal',
};

/** Every stack holds every screen, so a screen opens in the tab that the walker is already in. */
export default function ScreenStack({ rootScreenName }) {
  const { screens } = useRuntime();
  return (
    <Stack.Navigator initialRouteName={rootScreenName} screenOptions={SCREEN_OPTIONS}>
      {screens.map(({ name, component, title, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, ...options }}
        />
      ))}
    </Stack.Navigator>
  );
}
