export const BAND_COLORS = [
  '#EBF1DA',
  '#F1F2D8',
  '#F7F0D5',
  '#F7E9CA',
  '#F4E0C0',
  '#F0D9BE',
  '#EEDDD0',
  '#F3ECE8',
];
export const BAND_HEIGHTS_M = BAND_COLORS.map((color, index) => index * 150);

/** Height data puts the sea at 0, so a pack's shore is the contour just above that. */
export const SHORE_HEIGHT_M = 1.5;

export const mapColors = {
  land: BAND_COLORS[0],
  abroad: '#E6E8E3',
  water: '#B1D7ED',
  stream: '#2B8ACB',
  shore: '#6FAED6',
  waterText: '#1B639B',
  border: '#A596AE',
  borderText: '#6F5F7A',
  grid: '#2E8FCB',

  wood: '#B4D898',
  forestry: '#9FCD94',
  scrub: '#D0E0A8',
  heath: '#DFC8DA',
  bog: '#D3E8E0',
  scree: '#E3DED6',
  rock: '#D4CFC9',
  sand: '#F8E9B4',
  settlement: '#E4DCD2',
  building: '#A89888',

  contour: '#B9783A',
  contourText: '#8A5420',
  crag: '#45403C',
  wall: '#55514C',

  path: '#A3155F',
  track: '#5A4632',
  scramble: '#1F1B18',
  private: '#8E8A86',
  railway: '#4B4B50',
  roadCasing: '#6E655B',
  motorway: '#7FA9E6',
  primary: '#F2938A',
  secondary: '#F7BA6E',
  lane: '#FCE98C',
  street: '#FFFFFF',

  text: '#22201D',
  mutedText: '#524B43',
  halo: '#FBF9F0',
  amenity: '#1D5FB8',
  remaining: '#DC2626',
  bagged: '#15934A',
  position: '#2563EB',
};
