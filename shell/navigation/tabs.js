const TABS = [
  { name: 'ListsTab', label: 'Lists', icon: 'list', rootScreenName: 'Lists' },
  { name: 'MapTab', label: 'Map', icon: 'map', rootScreenName: 'Map' },
  { name: 'WalksTab', label: 'Walks', icon: 'footsteps', rootScreenName: 'Logbook' },
  { name: 'GuideTab', label: 'Guide', icon: 'chatbubbles', rootScreenName: 'Guide' },
  { name: 'ProfileTab', label: 'Profile', icon: 'person-circle', rootScreenName: 'Profile' },
];

export function getAvailableTabs(screens) {
  return TABS.filter((tab) => screens.some((screen) => screen.name === tab.rootScreenName));
}
