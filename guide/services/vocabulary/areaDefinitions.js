const NORTHERN_IRELAND_COUNTIES =
  /Antrim|Ards and|Armagh|Belfast|Causeway|Derry|Fermanagh|Lisburn|Mid Ulster|Newry/;
const YORKSHIRE_COUNTIES =
  /York|Barnsley|Bradford|Calderdale|Doncaster|Kirklees|Leeds|Rotherham|Sheffield|Wakefield/;

const matchSections = (pattern) => (hill) => pattern.test(hill.sectionCode);
const matchCounties = (pattern) => (hill) => pattern.test(hill.counties.join());
const matchCountry = (country) => (hill) => hill.countries.includes(country);
const matchBox = (west, south, east, north) => (hill) =>
  hill.lon >= west && hill.lon <= east && hill.lat >= south && hill.lat <= north;

const isInIreland = matchCountry('Ireland');
const isInBritain = (hill) => ['Scotland', 'England', 'Wales'].includes(hill.countries[0]);
const hasNorthernIrishCounty = matchCounties(NORTHERN_IRELAND_COUNTIES);
const isInNorthernIreland = (hill) => isInIreland(hill) && hasNorthernIrishCounty(hill);
const isInRepublic = (hill) =>
  isInIreland(hill) && hill.counties.some((county) => !NORTHERN_IRELAND_COUNTIES.test(county));
const isInSnowdonia = (hill) => /^30[BDF]/.test(hill.sectionCode) || hill.area === 'The Arans';
const isInDalesBox = matchBox(-2.62, 53.98, -1.8, 54.46);
const isInPeakBox = matchBox(-2.1, 53.03, -1.52, 53.6);

/** Each row: the phrase used in answers, the phrases that name it, and its membership test. */
export const NAMED_AREAS = [
  [
    'in Scotland',
    'scotland, scotlands, scottish, alba, north of the border',
    matchCountry('Scotland'),
  ],
  ['in England', 'england, englands, english', matchCountry('England')],
  ['in Wales', 'wales, waless, welsh, cymru', matchCountry('Wales')],
  ['in Ireland', '(island of|) ireland, irelands, irish', isInIreland],
  [
    'in Northern Ireland',
    'north (ireland|irelands|irish), ni, norn iron, north of ireland',
    isInNorthernIreland,
  ],
  ['in the Republic of Ireland', 'republic (of ireland|), eire, roi', isInRepublic],
  ['in Britain', '(great|) britain, britains, british, gb', isInBritain],
  [
    'in the UK',
    'uk, uks, united kingdom',
    (hill) => isInBritain(hill) || isInNorthernIreland(hill),
  ],
  ['in Britain and Ireland', 'british isles, these islands', () => true],
  ['on islands', 'islands, an island', (hill) => Boolean(hill.island)],
  ['on the mainland', 'mainland', (hill) => !hill.island && isInBritain(hill)],
  ['in the Highlands', '(scottish|) highlands', matchSections(/^(0|1|20|21)/)],
  ['in the Cairngorms', 'cairngorms, gorms, cairn gorms', matchSections(/^08/)],
  ['in the Cuillin', '(black|skye|) (cuillin|cuillins) (ridge|)', matchSections(/^17B/)],
  ['in Torridon', 'torridon', matchSections(/^13A/)],
  ['in Knoydart and Glen Kingie', 'knoydart', matchSections(/^10B/)],
  ['from Loch Maree to Loch Broom', 'fisherfield, fisherfields, letterewe', matchSections(/^14A/)],
  ['in the Fannaichs', 'fannaichs, fannichs', matchSections(/^14B/)],
  ['in the Monadh Liath', 'monadh liath, monadhliath, monadhliaths', matchSections(/^09B/)],
  ['in Assynt and Coigach', 'assynt, coigach', matchSections(/^16[EF]/)],
  ['in the far north', 'far north', matchSections(/^16/)],
  ['at Drumochter', 'drumochter', matchSections(/^05/)],
  ['in Sunart and Ardgour', 'ardgour, sunart', matchSections(/^18B/)],
  ['in the Mamores', 'mamores', matchBox(-5.12, 56.72, -4.86, 56.775)],
  ['in the Grey Corries', 'grey corries', matchBox(-4.925, 56.785, -4.82, 56.84)],
  ['in Glen Coe', 'glen coe, glencoe', matchBox(-5.12, 56.605, -4.83, 56.7)],
  ['in Kintail', 'kintail, glen shiel, glenshiel', matchBox(-5.46, 57.115, -5.06, 57.23)],
  ['in the Arrochar Alps', 'arrochar alps', matchBox(-4.95, 56.15, -4.7, 56.3)],
  ['in the Trossachs', 'trossachs', matchBox(-4.55, 56.16, -4.26, 56.31)],
  ['in the Ochils', 'ochils, ochil hills', matchBox(-3.93, 56.14, -3.3, 56.33)],
  ['in the Pentlands', 'pentlands, pentland hills', matchBox(-3.56, 55.72, -3.18, 55.9)],
  ['in the Southern Uplands', 'south uplands, south (of|) scotland', matchSections(/^2[78]/)],
  ['in Galloway', 'galloway (hills|)', matchSections(/^27[BC]/)],
  ['in the Outer Hebrides', 'outer hebrides, west isles', matchSections(/^2[45]/)],
  ['on Harris', '(isle of|) harris', matchSections(/^24B/)],
  ['on Lewis', '(isle of|) lewis', matchSections(/^24A/)],
  ['in Orkney', 'orkney, orkneys', matchSections(/^23/)],
  ['in Shetland', 'shetland, shetlands', matchSections(/^22/)],
  ['in the Lake District', 'lake district, lakes, lakeland', matchSections(/^34/)],
  ['in the Yorkshire Dales', '(yorkshire|) dales', isInDalesBox],
  ['in the Howgills', 'howgills, howgill fells', matchBox(-2.62, 54.32, -2.42, 54.44)],
  [
    'in the Peak District',
    'peak district',
    (hill) => isInPeakBox(hill) || hill.listIds.includes('ethels'),
  ],
  ['in the Pennines', 'pennines', matchSections(/^3[56]/)],
  ['in the Cheviots', 'cheviots, cheviot hills', matchBox(-2.6, 55.28, -1.95, 55.6)],
  ['in the North York Moors', 'north (york|yorkshire) moors', matchBox(-1.33, 54.2, -0.45, 54.56)],
  ['on Dartmoor', 'dartmoor', matchBox(-4.15, 50.39, -3.63, 50.75)],
  ['on Exmoor', 'exmoor', matchBox(-4.05, 51.03, -3.3, 51.25)],
  ['in the Malverns', 'malverns, malvern hills', matchBox(-2.39, 52, -2.3, 52.14)],
  ['in the Cotswolds', 'cotswolds', matchBox(-2.3, 51.55, -1.5, 52.12)],
  ['in Snowdonia', 'snowdonia, eryri', isInSnowdonia],
  ['in North Wales', 'north wales', matchSections(/^30/)],
  ['in Mid Wales', '(mid|central) wales', matchSections(/^31[AB]/)],
  ['in South Wales', 'south wales', matchSections(/^32/)],
  [
    'in the Brecon Beacons',
    '(brecon|) beacons, brecons, bannau (brycheiniog|)',
    matchSections(/^32A/),
  ],
  ['in the Mournes', 'mournes, mourne (mountains|), mountains of mourne', matchSections(/^43B/)],
  ['in the Sperrins', 'sperrins', matchSections(/^44B/)],
  ['in the Reeks', '(macgillycuddys|macgillycuddy|) reeks', matchSections(/^50C/)],
  ['in the Wicklow Mountains', 'wicklows, wicklow (mountains|hills)', matchSections(/^55/)],
  ['in Connemara', 'connemara', matchBox(-10.2, 53.22, -9.3, 53.61)],
  ['in the Twelve Bens', '12 (bens|pins)', matchSections(/^47B/)],
  ['in the Maumturks', 'maumturks, maamturks', matchSections(/^47C/)],
  ['in the Galtees', 'galtees, galtys, galtee mountains', matchSections(/^53A/)],
  ['in the Comeraghs', 'comeraghs, comeragh mountains', matchBox(-7.72, 52.13, -7.43, 52.34)],
  ['in the Blue Stacks', 'bluestacks, blue stacks', matchSections(/^45C/)],
  ['on the Dingle Peninsula', 'dingle (peninsula|)', matchSections(/^49/)],
  ['on the Beara Peninsula', 'beara', matchSections(/^51A/)],
];

/** Everyday county names that the hill table holds under today's councils. */
export const COUNTY_ALIASES = [
  ['in Cumbria', 'cumbria, cumbrian', matchCounties(/Cumberland|Westmorland/)],
  ['in Yorkshire', 'yorkshire, yorkshires', matchCounties(YORKSHIRE_COUNTIES)],
  ['in Cheshire', 'cheshire', matchCounties(/Cheshire/)],
  ['in Sussex', 'sussex', matchCounties(/Sussex/)],
  ['in London', 'london', matchCounties(/London/)],
  ['in Perth and Kinross', 'perthshire', matchCounties(/Perth/)],
  ['in Argyll and Bute', 'argyll', matchCounties(/Argyll/)],
  ['in the Scottish Borders', 'borders', matchCounties(/Scottish Borders/)],
  ['in County Dublin', '(county|co|) dublin', matchCounties(/Dublin|Fingal|Laoghaire/)],
  ['in Fermanagh and Omagh', '(county|co|) fermanagh', matchCounties(/Fermanagh/)],
  ['in the Down districts', '(county|co) down', matchCounties(/Down$/)],
];

/** Valleys and walking bases, which unlike other towns may be misspelt: name, latitude, longitude, radius in km. */
export const WALKING_BASES = `Fort William 56.82 -5.11 15, Aviemore 57.19 -3.83 20, Keswick 54.6 -3.134 10,
  Ambleside 54.433 -2.962 10, Llanberis 53.12 -4.13 10, Killarney 52.06 -9.51 20,
  Crianlarich 56.39 -4.62 12, Tyndrum 56.44 -4.71 12, Bridge of Orchy 56.52 -4.77 10,
  Killin 56.47 -4.32 14, Arrochar 56.2 -4.75 10, Loch Lomond 56.2 -4.68 14, Loch Earn 56.39 -4.2 9,
  Lochearnhead 56.39 -4.29 10, Loch Tay 56.51 -4.15 13, Glen Lyon 56.59 -4.33 14, Glen Etive 56.59 -5.02 9,
  Glen Nevis 56.77 -5.02 8, Kinlochleven 56.71 -4.96 9, Lochaber 56.85 -5 30, Corrour 56.76 -4.69 12,
  Dalwhinnie 56.94 -4.25 15, Braemar 57.01 -3.4 20, Glenshee 56.89 -3.42 11, Glen Shee 56.89 -3.42 11,
  Glen Clova 56.85 -3.13 11, Blair Atholl 56.77 -3.85 15, Glenfinnan 56.87 -5.44 13, Glen Affric 57.26 -5.08 11,
  Kinlochewe 57.6 -5.3 15, Ullapool 57.9 -5.16 25, Lochinver 58.15 -5.24 20, Sligachan 57.29 -6.17 12,
  Glen Brittle 57.21 -6.29 9, Wasdale 54.46 -3.27 6, Wasdale Head 54.47 -3.26 5, Eskdale 54.4 -3.24 6,
  Borrowdale 54.52 -3.15 5, Langdale 54.44 -3.1 5, Langdales 54.44 -3.1 5, Buttermere 54.54 -3.28 5,
  Ennerdale 54.51 -3.34 6, Patterdale 54.53 -2.94 6, Glenridding 54.54 -2.95 6, Ullswater 54.57 -2.9 8,
  Mardale 54.49 -2.82 5, Haweswater 54.51 -2.81 6, Kentmere 54.43 -2.84 6, Grasmere 54.46 -3.02 6,
  Coniston 54.37 -3.08 6, Edale 53.37 -1.82 6, Castleton 53.34 -1.78 6, Horton in Ribblesdale 54.15 -2.3 10,
  Ogwen 53.12 -4 6, Capel Curig 53.1 -3.91 9, Pen y Pass 53.08 -4.02 6, Beddgelert 53.01 -4.1 8,
  Betws-y-Coed 53.09 -3.8 12, Glendalough 53.01 -6.33 10, Leenane 53.6 -9.69 12`;
