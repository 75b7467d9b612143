/** `icon` is an Ionicon and `pinIcon` a map sprite. Each colour lies behind a white icon. */
export const CATEGORY_STYLES = {
  snow: { icon: 'snow', pinIcon: 'snow', color: '#0E7490' },
  flooding: { icon: 'water', pinIcon: 'water', color: '#1D4ED8' },
  bridgeOut: { icon: 'unlink', pinIcon: 'bridge', color: '#C2410C' },
  pathClosed: { icon: 'remove-circle', pinIcon: 'closed', color: '#9D174D' },
  other: { icon: 'warning', pinIcon: 'warning', color: '#A16207' },
};
