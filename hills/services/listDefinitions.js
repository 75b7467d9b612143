const UK = ['UK'];
const UK_AND_IE = ['UK', 'IE'];

// Each row: id, name, the name of one member, regions, definition.
const ROWS_BY_GROUP = {
  Scotland: [
    ['munros', 'Munros', 'Munro', UK, 'Scotland’s separate mountains of 3,000 ft or more.'],
    [
      'corbetts',
      'Corbetts',
      'Corbett',
      UK,
      'Scottish hills of 2,500–3,000 ft, with 500 ft of drop.',
    ],
    ['grahams', 'Grahams', 'Graham', UK, 'Scottish hills of 600–762 m, with 150 m of drop.'],
    ['donalds', 'Donalds', 'Donald', UK, 'The main 2,000 ft hills of the Scottish Lowlands.'],
    ['munro-tops', 'Munro Tops', 'Munro Top', UK, 'The lesser 3,000 ft summits of the Munros.'],
    ['fionas', 'Fionas', 'Fiona', UK, 'The Grahams that reach 2,000 ft.'],
    ['murdos', 'Murdos', 'Murdo', UK, 'Scottish 3,000 ft summits with 30 m of drop.'],
    ['corbett-tops', 'Corbett Tops', 'Corbett Top', UK, 'Lesser summits of Corbett height.'],
    ['graham-tops', 'Graham Tops', 'Graham Top', UK, 'Lesser summits of Graham height.'],
    ['donald-tops', 'Donald Tops', 'Donald Top', UK, 'The lesser summits of the Donalds.'],
    ['donald-deweys', 'Donald Deweys', 'Donald Dewey', UK, 'Lowland hills of 500 m to 2,000 ft.'],
    ['highland-fives', 'Highland Fives', 'Highland Five', UK, 'Highland hills of 500–600 m.'],
    ['yeamans', 'Yeamans', 'Yeaman', UK, 'Scottish hills with 100 m of drop, or standing apart.'],
  ],
  'England and Wales': [
    ['wainwrights', 'Wainwrights', 'Wainwright', UK, 'The fells of the seven Lakeland guides.'],
    ['birketts', 'Birketts', 'Birkett', UK, 'Bill Birkett’s Lake District tops over 1,000 ft.'],
    ['ethels', 'Ethels', 'Ethel', UK, 'Peak District hills, most of them over 400 m.'],
    ['nuttalls', 'Nuttalls', 'Nuttall', UK, 'English and Welsh 2,000 ft tops with 15 m of drop.'],
    ['welsh-3000s', 'Welsh 3000s', 'Welsh 3000', UK, 'The 3,000 ft summits of Snowdonia.'],
    ['outlying-fells', 'Outlying Fells', 'Outlying Fell', UK, 'Wainwright’s Lakeland fringe.'],
    [
      'fellrangers',
      'Fellrangers',
      'Fellranger',
      UK,
      'The fells of Mark Richards’ Lakeland guides.',
    ],
    ['synges', 'Synges', 'Synge', UK, 'Tim Synge’s Lake District summits over 300 m.'],
    ['deweys', 'Deweys', 'Dewey', UK, 'English, Welsh and Manx hills of 500 m to 2,000 ft.'],
    ['bridges', 'Bridges', 'Bridge', UK, 'George Bridge’s English and Welsh 2,000 ft tops.'],
    ['buxton-lewis', 'Buxton & Lewis', 'Buxton & Lewis top', UK, 'A 1986 list of 2,000 ft tops.'],
    ['clems', 'Clems', 'Clem', UK, 'The Yeaman rules, applied south of the border.'],
  ],
  Ireland: [
    ['arderins', 'Arderins', 'Arderin', UK_AND_IE, 'Irish hills of 500 m, with 30 m of drop.'],
    [
      'vandeleur-lynams',
      'Vandeleur-Lynams',
      'Vandeleur-Lynam',
      UK_AND_IE,
      'Irish mountains of 600 m, with 15 m of drop.',
    ],
    [
      'irish-county-tops',
      'Irish County Tops',
      'Irish County Top',
      UK_AND_IE,
      'The high points of Ireland’s 32 counties.',
    ],
    ['dillons', 'Dillons', 'Dillon', UK_AND_IE, 'Paddy Dillon’s Irish 2,000 ft summits.'],
    ['carns', 'Carns', 'Carn', UK_AND_IE, 'Irish hills of 400–500 m, with 30 m of drop.'],
    ['binnions', 'Binnions', 'Binnion', UK_AND_IE, 'Irish hills under 400 m, with 100 m of drop.'],
  ],
  'Britain and Ireland': [
    ['county-tops', 'County Tops', 'County Top', UK_AND_IE, 'Each historic county’s high point.'],
    [
      'hewitts',
      'Hewitts',
      'Hewitt',
      UK_AND_IE,
      'English, Welsh and Irish 2,000 ft hills with 30 m of drop.',
    ],
    ['marilyns', 'Marilyns', 'Marilyn', UK_AND_IE, 'Hills of any height with 150 m of drop.'],
    ['furths', 'Furths', 'Furth', UK_AND_IE, 'The 3,000 ft summits outside Scotland.'],
    ['trail-100', 'Trail 100', 'Trail 100 hill', UK, 'Trail magazine’s pick of the UK’s hills.'],
    ['humps', 'HuMPs', 'HuMP', UK_AND_IE, 'Hills of any height with 100 m of drop.'],
    ['simms', 'Simms', 'Simm', UK_AND_IE, 'Hills of 600 m or more, with 30 m of drop.'],
    ['dodds', 'Dodds', 'Dodd', UK_AND_IE, 'Hills of 500–600 m, with 30 m of drop.'],
    ['tumps', 'TuMPs', 'TuMP', UK, 'British hills of any height with 30 m of drop.'],
    [
      'high-hills',
      'High Hills of Britain',
      'High Hill',
      UK,
      'Britain’s thousand or so highest summits.',
    ],
    ['islands', 'Significant Islands', 'island top', UK_AND_IE, 'The tops of the larger islands.'],
    [
      'council-tops',
      'Current County Tops',
      'Current County Top',
      UK_AND_IE,
      'The high points of today’s counties and unitary authorities.',
    ],
    [
      'administrative-tops',
      'Administrative County Tops',
      'Administrative County Top',
      UK,
      'The high points of the counties and regions of the 1970s.',
    ],
    ['london-tops', 'London Borough Tops', 'Borough Top', UK, 'Each London borough’s high point.'],
  ],
};

/** A list's definition for the screen, where a height must not wrap away from its unit. */
export const formatDefinition = (list) => list.definition.replace(/(\d) (m|ft)\b/g, '$1\u00a0$2');

export const LIST_DEFINITIONS = Object.entries(ROWS_BY_GROUP).flatMap(([group, rows]) =>
  rows.map(([id, name, memberName, regions, definition]) => ({
    id,
    name,
    memberName,
    regions,
    definition,
    group,
  })),
);
