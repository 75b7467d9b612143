import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Slot from '../../common/components/Slot';
import usePreference from '../../common/hooks/usePreference';
import useRuntime from '../../common/hooks/useRuntime';
import { onboardedPreference } from '../../common/storage/preferences';
import { colors } from '../../common/theme';
import createLinking from './createLinking';
import ScreenStack from './ScreenStack';
import TabNavigator from './TabNavigator';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.link,
    background: colors.page,
    card: colors.bar,
    text: colors.text,
    border: colors.border,
  },
};

export default function RootNavigator() {
  const { screens } = useRuntime();
  const [isOnboarded] = usePreference({ preference: onboardedPreference });
  const linking = useMemo(() => createLinking(screens), [screens]);

  // Separate containers, so that a link which launched a new install opens after onboarding.
  if (!isOnboarded) {
    return (
      <NavigationContainer key="onboarding" theme={NAVIGATION_THEME}>
        <SafeAreaView edges={['bottom']} style={styles.fill}>
          <ScreenStack rootScreenName="Onboarding" />
        </SafeAreaView>
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer key="tabs" theme={NAVIGATION_THEME} linking={linking}>
      <TabNavigator />
      <Slot name="app.overlays" />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
