/** Everyday names that the hill table lacks, by the name that it has. */
export const HILL_NICKNAMES = {
  'Ben Nevis': 'the ben, nevis, the big ben',
  'Ben Macdui': 'macdui, macdhui, ben macdhui',
  'Ben Lawers': 'lawers',
  'Ben Cruachan': 'cruachan',
  'Ben Wyvis': 'wyvis',
  'Ben Chonzie': 'chonzie, ben y hone',
  'Ben Starav': 'starav',
  "Ben A'an": 'ben an',
  'Beinn Alligin': 'alligin',
  'Bidean nam Bian': 'bidean',
  'Buachaille Etive Mor': '(the|big|the big|) (buachaille|buchaille|bookle), the (big|) buckle',
  'Buachaille Etive Beag': '(wee|little) (buachaille|buchaille|bookle|buckle)',
  'Carn Mor Dearg': 'cmd',
  'Creag Meagaidh': '(creag|craig|) (meggy|meggie|meagaidh)',
  'Inaccessible Pinnacle': '(in|inn) (pin|pinn), innpin, inpin, inaccessible pin',
  'Sgor an Lochain Uaine': 'angels peak',
  'Pap of Glencoe': 'the pap, sgorr na ciche',
  'Stac Pollaidh': '(stac|stack) polly',
  'Ladhar Bheinn': 'larven',
  'Meall nan Tarmachan': 'tarmachan',
  'Sgurr nan Gillean': 'gillean',
  'The Old Man of Coniston': 'coniston old man, the old man',
  'Pike of Stickle': 'pike o stickle',
  'Pike of Blisco': 'pike o blisco, blisco',
  'Helm Crag': 'lion and (the|) lamb',
  'Great Gable': 'gable',
  'Kinder Scout': 'kinder',
  'Cadair Idris': 'cadair, cader',
  'Pumlumon Fawr': 'pumlumon',
  'Moel Siabod': 'siabod',
  'Yr Wyddfa': 'wyddfa, snowden',
  'Croagh Patrick': 'the reek, cruach phadraig',
  'Brandon Mountain': '(mount|mt|) brandon, cnoc breanainn',
  Lugnaquilla: 'lug',
  'Slieve Donard': 'donard, sliabh donairt',
  Errigal: 'an earagail, an earagal',
  Benbulbin: 'ben bulben, benbulben',
};

/** Rounds that walkers name as one thing, as DoBIH numbers. */
export const HILL_GROUPS = [
  { phrases: '(national|uk|) 3 peaks', hillIds: ['278', '2359', '1963'] },
  { phrases: 'yorkshire 3 peaks, y3p', hillIds: ['2783', '2779', '2780'] },
  { phrases: '(2|) (buachailles|buchailles|bookles)', hillIds: ['196', '203', '202', '209'] },
  { phrases: 'langdale pikes', hillIds: ['2406', '2417', '2423', '2430'] },
  { phrases: '5 sisters (of kintail|)', hillIds: ['815', '825', '827', '844', '3210'] },
  {
    phrases: 'south (glen shiel|glenshiel|shiel|cluanie) (ridge|)',
    hillIds: ['700', '692', '685', '693', '687', '690', '708'],
  },
];

export const LIST_NICKNAMES = {
  munros: 'munroes, monroes, monros, munroe, monroe, munroist',
  wainwrights: 'wainrights, wainright, wainies, wainwright fells, wains',
  'welsh-3000s': 'welsh (3000|3000ers|3000 footers|3 thousanders), (14|15) peaks',
  'vandeleur-lynams': 'vls, vl, vandeleurs, lynams',
  'outlying-fells':
    '(wainwright|) (outliers|outlyers), outlying wainwrights, wainwright outlying fells',
  'county-tops': 'county (high points|highpoints|high point)',
};
