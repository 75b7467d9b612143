import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../common/components/Icon';
import Slot from '../../common/components/Slot';
import useRuntime from '../../common/hooks/useRuntime';
import { colors } from '../../common/theme';
import ScreenStack from './ScreenStack';
import { getAvailableTabs } from './tabs';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 58;

const renderTabBar = (props) => (
  <>
    <Slot name="app.aboveTabs" />
    <BottomTabBar {...props} />
  </>
);

function getTabOptions({ label, icon }) {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'text' : 'muted'}
      />
    ),
  };
}

export default function TabNavigator() {
  const { screens } = useRuntime();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.text,
    tabBarInactiveTintColor: colors.muted,
    // Five enlarged labels fit neither the bar's width nor its height.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={screenOptions}>
      {getAvailableTabs(screens).map((tab) => (
        <Tab.Screen key={tab.name} name={tab.name} options={getTabOptions(tab)}>
          {() => <ScreenStack rootScreenName={tab.rootScreenName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
