/** Packs store a ground type as its index here, so append only. */
export const GROUND_TYPES = ['other', 'path', 'forestry', 'heather', 'bog', 'scree'];

export const GROUND_FACTORS = {
  path: 1,
  forestry: 1.1,
  other: 1.2,
  heather: 1.3,
  bog: 1.4,
  scree: 1.5,
};

export const GROUND_LABELS = {
  path: 'Path',
  forestry: 'Forestry',
  other: 'Open hill',
  heather: 'Heather',
  bog: 'Bog',
  scree: 'Scree',
};
