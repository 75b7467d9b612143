import { createContext, useContext } from 'react';
import { colors } from '../../../common/theme';

const LIVE_PALETTE = {
  text: colors.text,
  muted: colors.muted,
  sun: colors.warning,
  cloud: '#D5DAE5',
  darkCloud: '#8D96A8',
  rain: colors.link,
  snow: '#F1F7FF',
  ice: '#7DD3FC',
  mild: '#FDBA74',
  hillside: '#44584A',
  warning: colors.warning,
  warningTint: colors.warningTint,
  danger: colors.dangerText,
  dangerTint: colors.dangerTint,
  // Backgrounds for white text, by wind band.
  light: colors.raised,
  breezy: '#1F5B53',
  strong: '#8A5A0B',
  gale: '#B4371F',
  storm: '#A21C6B',
};

const GREY_BACKGROUND_NAMES = [
  'hillside',
  'warningTint',
  'dangerTint',
  'light',
  'breezy',
  'strong',
  'gale',
  'storm',
];

const STALE_PALETTE = Object.fromEntries(
  Object.keys(LIVE_PALETTE).map((name) => [
    name,
    GREY_BACKGROUND_NAMES.includes(name) ? colors.raised : colors.muted,
  ]),
);

const PaletteContext = createContext(LIVE_PALETTE);

export const usePalette = () => useContext(PaletteContext);

/** Greys everything inside it when `isStale`. Lowering the opacity would cost contrast. */
export function PaletteProvider({ isStale, children }) {
  return <PaletteContext value={isStale ? STALE_PALETTE : LIVE_PALETTE}>{children}</PaletteContext>;
}
