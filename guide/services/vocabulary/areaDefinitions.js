const NORTHERN_IRELAND_COUNTIES =
  /Antrim|Ards and|Armagh|Belfast|Causeway|Derry|Fermanagh|Lisburn|Mid Ulster|Newry/;
const LEINSTER_COUNTIES =
  /Carlow|Dublin|Fingal|Kildare|Kilkenny|Laoghaire|Laois|Longford|Louth|Meath|Offaly|Westmeath|Wexford|Wicklow/;
const YORKSHIRE_COUNTIES =
  /York|Barnsley|Bradford|Calderdale|Doncaster|Kirklees|Leeds|Rotherham|Sheffield|Wakefield/;

const matchSections = (pattern) => (hill) => pattern.test(hill.sectionCode);
const matchCounties = (pattern) => (hill) => pattern.test(hill.counties.join());
const matchCountry = (country) => (hill) => hill.countries.includes(country);
const matchBox = (west, south, east, north) => (hill) =>
  hill.lon >= west && hill.lon <= east && hill.lat >= south && hill.lat <= north;
const matchAreaName = (pattern) => (hill) => pattern.test(hill.area);
const matchBoth = (first, second) => (hill) => first(hill) && second(hill);
const matchEither = (first, second) => (hill) => first(hill) || second(hill);
const matchBoxInSections = (pattern, box) => matchBoth(matchBox(...box), matchSections(pattern));

const isInIreland = matchCountry('Ireland');
const isInBritain = (hill) => ['Scotland', 'England', 'Wales'].includes(hill.countries[0]);
const matchIrishCounties = (pattern) => matchBoth(isInIreland, matchCounties(pattern));
const isInNorthernIreland = matchIrishCounties(NORTHERN_IRELAND_COUNTIES);
const isInRepublic = (hill) =>
  isInIreland(hill) && hill.counties.some((county) => !NORTHERN_IRELAND_COUNTIES.test(county));
const isInSnowdonia = matchEither(matchSections(/^30[BDF]/), matchAreaName(/^The Arans/));
const isInMidWales = matchEither(matchSections(/^31[AB]/), matchAreaName(/^Central Wales/));
const isInSouthWales = matchEither(matchSections(/^32/), matchCounties(/Pembrokeshire/));
const isInBreconBeacons = matchEither(matchSections(/^32A/), matchAreaName(/^Brecon Beacons/));
// Section 27C east of Nithsdale is the Lowther Hills.
const isInGalloway = matchEither(
  matchEither(matchSections(/^27B/), matchAreaName(/^Carsphairn/)),
  matchBoxInSections(/^27C/, [-4.3, 54.7, -3.6, 55.1]),
);
const isInPentlands = matchEither(
  matchBox(-3.56, 55.72, -3.35, 55.9),
  matchBox(-3.35, 55.8, -3.18, 55.9),
);
const isInKintail = matchEither(
  matchBox(-5.46, 57.115, -5.06, 57.23),
  matchBox(-5.46, 57.23, -5.28, 57.27),
);
const isInPeakBox = matchBox(-2.1, 53.03, -1.52, 53.6);

/** Each row: the phrase used in answers, the phrases that name it, and its membership test. */
export const EXACT_AREAS = [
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
  ['in Munster', 'munster', matchIrishCounties(/Clare|Cork|Kerry|Limerick|Tipperary|Waterford/)],
  ['in Connacht', 'connacht, connaught', matchIrishCounties(/Galway|Leitrim|Mayo|Roscommon|Sligo/)],
  ['in Leinster', 'leinster', matchIrishCounties(LEINSTER_COUNTIES)],
  [
    'in Ulster',
    'ulster',
    matchEither(isInNorthernIreland, matchIrishCounties(/Cavan|Donegal|Monaghan/)),
  ],
  ['in Britain and Ireland', 'british isles, these islands', () => true],
  ['on islands', 'islands, an island', (hill) => Boolean(hill.island)],
  ['on the mainland', 'mainland', (hill) => !hill.island && isInBritain(hill)],
  ['in the Outer Hebrides', 'outer hebrides, west isles', matchSections(/^2[45]/)],
  ['on Harris', '(isle of|) harris', matchSections(/^24B/)],
  ['on Lewis', '(isle of|) lewis', matchSections(/^24A/)],
  ['on the Uists', 'uist, uists', matchSections(/^24C/)],
  ['on Skye', '(an t|) eilean sgitheanach', (hill) => hill.island === 'Skye'],
  ['in Orkney', 'orkney, orkneys', matchSections(/^23/)],
  ['in Shetland', 'shetland, shetlands', matchSections(/^22/)],
];

/** Ranges with no agreed boundary, defined by DoBIH sections or a bounding box. Rows are as above. */
export const APPROXIMATE_AREAS = [
  ['in the Highlands', '(scottish|) highlands', matchSections(/^(0|1|20|21)/)],
  ['in the Cairngorms', 'cairngorms, gorms, cairn gorms', matchSections(/^08/)],
  ['in the Cuillin', '(black|skye|) (cuillin|cuillins)', matchSections(/^17B/)],
  [
    'on the Cuillin ridge',
    '(black|) cuillin (main|) ridge, skye ridge',
    matchBox(-6.26, 57.18, -6.18, 57.255),
  ],
  ['in Torridon', 'torridon', matchSections(/^13A/)],
  ['in Knoydart and Glen Kingie', 'knoydart', matchSections(/^10B/)],
  ['from Loch Maree to Loch Broom', 'fisherfield, fisherfields, letterewe', matchSections(/^14A/)],
  ['in the Fannaichs', 'fannaichs, fannichs', matchSections(/^14B/)],
  ['in the Monadh Liath', 'monadh liath, monadhliath, monadhliaths', matchSections(/^09B/)],
  ['in Assynt and Coigach', 'assynt, coigach', matchSections(/^16[EF]/)],
  ['in the far north', 'far north, sutherland', matchSections(/^16/)],
  ['in Caithness', 'caithness', matchBox(-3.8, 58.14, -3, 58.7)],
  ['at Drumochter', 'drumochter', matchSections(/^05/)],
  ['in Sunart and Ardgour', 'ardgour, sunart', matchSections(/^18B/)],
  ['in the Mamores', 'mamores', matchBox(-5.12, 56.72, -4.86, 56.775)],
  ['in the Grey Corries', 'grey corries', matchBox(-4.925, 56.785, -4.82, 56.84)],
  ['in Glen Coe', 'glen coe, glencoe', matchBox(-5.12, 56.605, -4.83, 56.7)],
  ['in Kintail', 'kintail, glen shiel, glenshiel', isInKintail],
  ['in the Arrochar Alps', 'arrochar alps', matchBoxInSections(/^01D/, [-4.95, 56.15, -4.7, 56.3])],
  ['in the Trossachs', 'trossachs', matchBoxInSections(/^01C/, [-4.55, 56.16, -4.26, 56.31])],
  ['in the Ochils', 'ochils, ochil hills', matchBox(-3.93, 56.14, -3.3, 56.33)],
  ['in the Campsies', 'campsies, campsie (fells|hills)', matchBox(-4.37, 55.98, -4.03, 56.06)],
  ['in the Luss Hills', 'luss hills', matchBox(-4.83, 56.03, -4.63, 56.19)],
  ['in the Angus Glens', 'angus glens', matchBoth(matchSections(/^07/), matchCounties(/Angus/))],
  ['in the Black Mount', 'black mount, blackmount', matchBox(-4.97, 56.54, -4.78, 56.64)],
  ['in the Lawers range', '(ben|) lawers (range|group)', matchBox(-4.28, 56.5, -4.1, 56.6)],
  ['in Applecross', 'applecross', matchBoxInSections(/^13B/, [-5.9, 57.34, -5.59, 57.6])],
  ['in Moidart and Ardnamurchan', 'moidart, ardnamurchan', matchSections(/^18A/)],
  ['in Wester Ross', 'wester ross', matchSections(/^(13|14A|15A)/)],
  ['in the North West Highlands', '(north west|northwest|nw) highlands', matchSections(/^1[0-6]/)],
  ['north of the Great Glen', 'north of the great glen', matchSections(/^1[0-68]/)],
  ['in the Southern Highlands', 'south highlands', matchSections(/^0[12]/)],
  ['in the Pentlands', 'pentlands, pentland hills', isInPentlands],
  ['in the Southern Uplands', 'south uplands, south (of|) scotland', matchSections(/^2[78]/)],
  ['in Galloway', 'galloway (hills|)', isInGalloway],
  ['in the Lake District', 'lake district, lakes, lakeland', matchSections(/^34/)],
  ['in the Yorkshire Dales', '(yorkshire|) dales', matchAreaName(/^Yorkshire Dales/)],
  [
    'in the Howgills',
    'howgills, howgill fells',
    matchBoxInSections(/^35A/, [-2.62, 54.32, -2.42, 54.44]),
  ],
  [
    'in the Peak District',
    'peak district, in the (peak|peaks)',
    (hill) => isInPeakBox(hill) || hill.listIds.includes('ethels'),
  ],
  ['in the Pennines', 'pennines', matchSections(/^3[56]/)],
  [
    'in the Cheviots',
    'cheviots, cheviot hills',
    matchBoxInSections(/^(28B|33)/, [-2.6, 55.28, -1.95, 55.6]),
  ],
  ['in the North York Moors', 'north (york|yorkshire) moors', matchBox(-1.33, 54.2, -0.45, 54.56)],
  ['on Dartmoor', 'dartmoor', matchBox(-4.15, 50.39, -3.63, 50.75)],
  ['on Exmoor', 'exmoor', matchBox(-4.05, 51.03, -3.3, 51.25)],
  ['in the South Downs', 'south downs', matchBox(-1.3, 50.73, 0.27, 51.08)],
  ['in the Mendips', 'mendips, mendip hills', matchBox(-2.95, 51.19, -2.4, 51.35)],
  ['in the Forest of Bowland', '(forest of|) bowland', matchBox(-2.78, 53.85, -2.3, 54.1)],
  ['in the North Pennines', 'north pennines', matchAreaName(/^North Pennines/)],
  ['in the Coniston Fells', 'coniston fells', matchBox(-3.19, 54.33, -3.05, 54.415)],
  [
    'in the North Western Fells',
    '(northwestern|northwest|nw) fells',
    matchAreaName(/North Western/),
  ],
  ['in the Malverns', 'malverns, malvern hills', matchBox(-2.39, 52, -2.3, 52.14)],
  ['in the Cotswolds', 'cotswolds', matchBoxInSections(/^39/, [-2.3, 51.55, -1.5, 52.12])],
  ['in Snowdonia', 'snowdonia, eryri', isInSnowdonia],
  ['in the Moelwyns', 'moelwynion', matchAreaName(/^The Moelwyns/)],
  ['in the Rhinogs', 'rhinogydd, rhinogau', matchAreaName(/^The Rhinogs/)],
  ['in the Carneddau', 'carnedds', matchAreaName(/^The Carneddau/)],
  ['in the Preselis', 'preselis, preseli (hills|mountains|)', matchBox(-4.92, 51.9, -4.62, 52.02)],
  ['in the Clwydians', 'clwydians, clwydian (range|hills)', matchBox(-3.42, 53.04, -3.15, 53.33)],
  ['in North Wales', 'north wales', matchSections(/^30/)],
  ['in Mid Wales', '(mid|central) wales', isInMidWales],
  ['in South Wales', 'south wales', isInSouthWales],
  ['in the Brecon Beacons', '(brecon|) beacons, brecons, bannau (brycheiniog|)', isInBreconBeacons],
  ['in the Mournes', 'mournes, mourne (mountains|), mountains of mourne', matchSections(/^43B/)],
  [
    'in the Antrim hills',
    '(county|co|in) antrim, antrim (hills|glens), glens of antrim',
    matchSections(/^43C/),
  ],
  [
    'in the Armagh hills',
    '(county|co|in) armagh',
    matchBoth(matchSections(/^43A/), isInNorthernIreland),
  ],
  [
    'in the Derry and Tyrone hills',
    '(county|co|in) (derry|londonderry|tyrone), tyrone',
    matchBoth(matchSections(/^44/), matchBox(-7.6, 54.5, -6.5, 55.2)),
  ],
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
  [
    'in West Yorkshire',
    'west yorkshire',
    matchCounties(/Bradford|Calderdale|Kirklees|Leeds|Wakefield/),
  ],
  [
    'in South Yorkshire',
    'south yorkshire',
    matchCounties(/Barnsley|Doncaster|Rotherham|Sheffield/),
  ],
  ['in Ayrshire', 'ayrshire', matchCounties(/Ayrshire/)],
  ['in Lanarkshire', 'lanarkshire', matchCounties(/Lanarkshire/)],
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
