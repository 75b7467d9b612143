export const HELVELLYN = { id: '2515', lat: 54.5272, lon: -3.0175 };

export const createTestDraft = (fields) => ({
  id: 'report-1',
  hillId: HELVELLYN.id,
  point: HELVELLYN,
  category: 'flooding',
  note: 'The ford is waist deep.',
  photo: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
  ...fields,
});

/** A `cachedReports` record by another walker. */
export const createTestReport = (fields) => ({
  id: 'report-2',
  lat: HELVELLYN.lat,
  lon: HELVELLYN.lon,
  hillId: null,
  category: 'snow',
  note: '',
  createdAt: Date.now(),
  userId: 'walker-b',
  authorName: 'Walker B',
  ...fields,
});
