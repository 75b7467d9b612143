/** Chips and buttons inside a white banner. */
export const BANNER_INSET_COLOR = '#E8ECF3';
/** The way back, to the route or to the start. */
export const RETURN_COLOR = '#EA580C';
export const GHOST_COLOR = '#475569';
