const FLAG_COLUMNS_BY_LIST_ID = {
  munros: 'M',
  corbetts: 'C',
  grahams: 'G',
  donalds: 'D',
  'munro-tops': 'MT',
  murdos: 'Mur',
  'corbett-tops': 'CT',
  'graham-tops': 'GT',
  'donald-tops': 'DT',
  'donald-deweys': 'DDew',
  'highland-fives': 'HF',
  yeamans: 'Y',
  wainwrights: 'W',
  birketts: 'B',
  ethels: 'E',
  nuttalls: 'N',
  'outlying-fells': 'WO',
  fellrangers: 'Fel',
  synges: 'Sy',
  deweys: 'Dew',
  bridges: 'Bg',
  'buxton-lewis': 'BL',
  clems: 'Cm',
  arderins: 'A',
  'vandeleur-lynams': 'VL',
  dillons: 'Dil',
  carns: 'Ca',
  binnions: 'Bin',
  'county-tops': 'CoH',
  hewitts: 'Hew',
  marilyns: 'Ma',
  furths: 'F',
  'trail-100': 'T100',
  humps: 'Hu',
  simms: 'Sim',
  dodds: '5',
  tumps: 'Tu',
  'high-hills': 'HHB',
  islands: 'SIB',
  'council-tops': 'CoU',
  'administrative-tops': 'CoA',
  'london-tops': 'CoL',
};

const DERIVED_FILTERS_BY_LIST_ID = {
  fionas: (row) => row.G === '1' && Number(row.Metres) >= 609.6,
  'welsh-3000s': (row) => row.F === '1' && row.Country === 'W',
  'irish-county-tops': (row) => row.CoH === '1' && row.Country === 'I',
};

// DoBIH's Classification column omits some memberships, so only the flag columns are read.
export function isOnList(row, listId) {
  const derivedFilter = DERIVED_FILTERS_BY_LIST_ID[listId];
  return derivedFilter ? derivedFilter(row) : row[FLAG_COLUMNS_BY_LIST_ID[listId]] === '1';
}
