// The package's ES module entry relies on Node's CommonJS interop, and throws under Metro.
const {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} = require('obscenity');

// The patterns for these words also match hill names, heights or ordinary descriptions of ground.
const UNFILTERED_WORDS = [
  ...['anal', 'ass', 'bastard', 'chink', 'cock', 'cuck', 'cum', 'dick', 'dyke', 'hooker'],
  ...['piss', 'prick', 'rape', 'scat', 'tit', 'turd'],
];
const ALLOWED_TERMS = [
  ...['fagl', 'fagyad', 'fuffock', 'langgadlie', 'penisa', 'penistone', 'retardant'],
  ...['shith', 'shìth', 'shitterton', 'twatt'],
];

let matcher = null;

function createMatcher() {
  const { blacklistedTerms, whitelistedTerms } = new DataSet()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => UNFILTERED_WORDS.includes(metadata.originalWord))
    .build();
  return new RegExpMatcher({
    ...englishRecommendedTransformers,
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
  });
}

/** True if `text` has an English slur or strong profanity, even in a disguised spelling. */
export function isAbusiveText(text) {
  matcher ??= createMatcher();
  return matcher.hasMatch(text);
}
