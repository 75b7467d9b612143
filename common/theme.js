export const colors = {
  page: '#101014',
  bar: '#0D0F14',
  card: '#1A1C22',
  raised: '#262932',
  border: '#23262F',
  outline: '#3A3F4D',
  scrim: 'rgba(0, 0, 0, 0.66)',

  text: '#FFFFFF',
  muted: '#A8A8B3',
  link: '#60A5FA',

  primary: '#2563EB',
  route: '#1E88E5',
  danger: '#EF4444',
  dangerText: '#F87171',
  warning: '#FBBF24',
  success: '#34D399',
  remaining: '#EF4444',
  bagged: '#22C55E',

  infoTint: '#14233F',
  warningTint: '#33290F',
  dangerTint: '#381719',
  successTint: '#102E22',

  // Controls and banners that float over the light map.
  overlay: '#FFFFFF',
  overlayText: '#111827',
  overlayMuted: '#4B5563',
};

export const spacing = { xs: 4, sm: 8, gap: 12, page: 16, section: 24 };
export const radii = { button: 10, card: 16, chip: 20 };
export const TOUCH_TARGET_SIZE = 48;
export const floatingShadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)' };

export const typography = {
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700', fontVariant: ['tabular-nums'] },
};
