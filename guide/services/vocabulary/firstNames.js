import { splitOnSpaces } from './phrases';

const FIRST_NAMES = `dave david davie john james jim jimmy jack jamie steve stephen paul peter
  pete mike michael mick chris andy andrew alan ian iain rob robert bob richard simon martin matt
  dan daniel sam joe tim phil neil colin gary kevin keith stuart alasdair alistair callum euan
  ewan fraser duncan hamish rory sean seamus liam declan ciaran paddy gareth rhys dai owen huw
  sarah sara emma claire clare kate katie jane sue susan anne anna helen laura lucy rachel emily
  sophie hannah amy lisa karen julie mary margaret jenny jess liz alison kirsty morag eilidh
  catriona isla siobhan niamh aoife sian megan`;

/** Common first names and their possessives, which would otherwise be corrected as typos. */
export const FIRST_NAME_PHRASES = splitOnSpaces(FIRST_NAMES)
  .map((name) => `${name}(s|)`)
  .join();
