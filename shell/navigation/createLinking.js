import { getAvailableTabs } from './tabs';

/** A screen with a `path` opens from `fellmark://path`, on its `tab` or else the first one. */
export default function createLinking(screens) {
  const tabs = getAvailableTabs(screens);
  const getTabName = (screen) =>
    screen.tab ?? (tabs.find((tab) => tab.rootScreenName === screen.name) ?? tabs[0]).name;

  function createTabConfig(tab) {
    const linkedScreens = screens.filter(
      (screen) => screen.path !== undefined && getTabName(screen) === tab.name,
    );
    return {
      initialRouteName: tab.rootScreenName,
      screens: Object.fromEntries(linkedScreens.map((screen) => [screen.name, screen.path])),
    };
  }

  return {
    prefixes: ['fellmark://'],
    config: { screens: Object.fromEntries(tabs.map((tab) => [tab.name, createTabConfig(tab)])) },
  };
}
