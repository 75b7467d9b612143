/** Where the walker has been, as distinct from a planned route's blue. */
export const TRACK_COLOR = '#C026D3';
