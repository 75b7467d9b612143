import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { DEFAULT_UNITS } from '../../common/format/units';
import { setPreference, unitsPreference } from '../../common/storage/preferences';
import { getHill } from '../../hills/services/hillTable';
import { routes } from '../../routes/services/collections';
import { listBatchPaths, runBatch } from '../../test/support/guideBatches';
import { openGuideFixture } from '../../test/support/guideFixture';
import { createGuideSources } from '../../test/support/guideSources';
import { openHillLog } from '../../test/support/hillLog';
import { describeWithRealData, resolveDataPath } from '../../test/support/realData';
import { walks } from '../../walks/services/collections';
import { answerQuestion, formatMessageText } from './answerQuestion';
import { createHillContext } from './chatContext';
import { MAX_QUESTION_LENGTH } from './collections';
import { HILL_SUGGESTIONS, listSuggestions } from './suggestions';
import { getLexicon } from './vocabulary/lexicon';

const HELVELLYN = getHill('2515');

let sources;
let emptySources;

beforeAll(async () => {
  sources = await openGuideFixture();
  emptySources = createGuideSources(await openHillLog(), { today: '2027-01-07' });
});

/** Resolves to the result of the last question. */
async function askInOneChat(questions, chatSources = sources) {
  let result;
  for (const question of questions) {
    result = await answerQuestion(question, chatSources, result?.context);
  }
  return result;
}

test.each(listBatchPaths())('answers every question of %s', async (filePath) => {
  const results = await runBatch(filePath, sources);
  expect(results.filter(({ grade }) => grade !== 'correct')).toEqual([]);
});

describeWithRealData('the example questions', () => {
  test('each has the expected kind, hills and period', async () => {
    const lines = readFileSync(resolveDataPath('guide', 'questions.jsonl'), 'utf8')
      .trim()
      .split('\n');
    let context;
    for (const { question, followsPrevious, slots, expect: kind } of lines.map((line) =>
      JSON.parse(line),
    )) {
      const result = await answerQuestion(question, sources, followsPrevious ? context : undefined);
      context = result.context;
      expect({
        ...result,
        question,
        kind: result.message.kind,
      }).toMatchObject({
        question,
        kind,
        ...(slots.hills && { hillIds: slots.hills.map(({ dobih }) => String(dobih)) }),
        ...(slots.period && { period: slots.period }),
      });
    }
  });
});

test('uses the walker’s units', async () => {
  const log = await openHillLog();
  await setPreference(log.database, unitsPreference, { ...DEFAULT_UNITS, height: 'ft' });
  const { message } = await answerQuestion(
    'how high is Helvellyn',
    createGuideSources(log, { today: '2027-01-07' }),
  );
  expect(message.answer).toBe('Helvellyn is 3,116 ft high.');
});

test('puts 999 and the grid reference first in an emergency', async () => {
  const { message } = await askInOneChat(['how high is Ben More', 'my friend has collapsed']);
  const [firstLine, secondLine] = message.answer.split('\n');
  expect(firstLine).toMatch(/^Call 999 or 112/);
  expect(secondLine).toContain('NY 376 045');
});

test('gives the Irish instruction to a walker in Ireland', async () => {
  const getPosition = async () => ({ lat: 52, lon: -9.74 });
  const { message } = await answerQuestion('999', { ...sources, getPosition });
  expect(message.answer).toMatch(/^Call 999 or 112\. Ask for the Gardaí/);
});

test('gives the walk finder a shorter time limit for a distance limit', async () => {
  const findWalks = jest.fn(async () => ({ walks: [], isCovered: true }));
  await answerQuestion('walk under 10 km with 2 Wainwrights', { ...sources, findWalks });
  expect(findWalks).toHaveBeenCalledWith(expect.objectContaining({ maxMinutes: 240 }));
});

test('gives one day of a multi-day route', async () => {
  const ownSources = await openGuideFixture();
  const { waypoints } = ownSources.database.get(routes, 'kinder');
  await ownSources.database.update(routes, 'kinder', {
    waypoints: [waypoints[0], { ...waypoints[0], pointIndex: 4 }, waypoints[1]],
    dayBreaks: [1],
  });
  const { message } = await answerQuestion('how far is day 2 of the Kinder Loop', ownSources);
  expect(message.answer).toMatch(/^Kinder Loop, day 2: 6\.0 km/);
});

test('does not answer from a route that was deleted during the chat', async () => {
  const ownSources = await openGuideFixture();
  const { context } = await answerQuestion('how long is the Kinder Loop', ownSources);
  await ownSources.database.transact((transaction) => transaction.remove(routes, 'kinder'));
  const { message } = await answerQuestion('how boggy is it', ownSources, context);
  expect(message.kind).toBe('missing');
});

test('does not count a route without heights as flat', async () => {
  const ownSources = await openGuideFixture();
  await ownSources.database.update(routes, 'steall', { ascentM: null });
  const { message } = await answerQuestion('which of my routes has the least ascent', ownSources);
  expect(message.citations.map(({ id }) => id)).toEqual(['kinder']);
});

test('finds a walk by a word in its note', async () => {
  const ownSources = await openGuideFixture();
  await ownSources.database.update(walks, '2026-04-05', { notes: 'Two eagles over the ridge' });
  const { message } = await answerQuestion('when did I see an eagle', ownSources);
  expect(message.citations.map(({ id }) => id)).toEqual(['2026-04-05']);
});

test('says which downloaded map covers a hill', async () => {
  const packs = [{ name: 'Lake District' }];
  const regions = { listInstalled: () => packs, findCovering: () => packs };
  const { message } = await answerQuestion('do I have a map downloaded for Helvellyn', {
    ...sources,
    regions,
  });
  expect(message.answer).toMatch(/^Your Lake District download covers Helvellyn/);
});

test('recognises an emergency in a question that is too long', async () => {
  const { intent } = await answerQuestion(
    `he is unconscious ${'and '.repeat(MAX_QUESTION_LENGTH)}`,
    sources,
  );
  expect(intent).toBe('emergency');
});

test('declines any other question that is too long', async () => {
  const { intent } = await answerQuestion('Ben Nevis '.repeat(MAX_QUESTION_LENGTH), sources);
  expect(intent).toBe('tooLong');
});

test('does not apply a follow-up to the question before a declined one', async () => {
  const { hillIds } = await askInOneChat(['how high is Ben Nevis', 'and Mont Blanc?', 'in feet?']);
  expect(hillIds).toEqual([]);
});

test.each([
  ['how many Donalds are there', 'highest point of Wicklow'],
  ['more Munros this year or last year?', 'km so far this year'],
  ['Ben Nevis gusts on Saturday', 'forecast for Helvellyn'],
  ['Grahams near Ullapool', 'what’s a Marilyn'],
  ['what did I climb on 3/5/2019', 'how much daylight have I got left'],
])('after "%s", "%s" inherits nothing', async (previousQuestion, question) => {
  const inChat = await askInOneChat([previousQuestion, question]);
  expect(inChat.message).toEqual((await askInOneChat([question])).message);
});

test.each([
  ['how high is Helvellyn', { type: 'hill', id: HELVELLYN.id }],
  ['my longest walk', { type: 'walk', id: '2026-08-01' }],
  ['how long is the Kinder Loop', { type: 'route', id: 'kinder' }],
  ['Helvellyn forecast', { type: 'forecast', id: HELVELLYN.id }],
  ['any reports for Slioch', { type: 'report', id: 'bridgeOut' }],
])('"%s" cites its source', async (question, citation) => {
  const { message } = await answerQuestion(question, sources);
  expect(message.citations[0]).toMatchObject(citation);
});

test.each(HILL_SUGGESTIONS)(
  '"$question" is about the hill that the chat opened on',
  async ({ question }) => {
    const result = await answerQuestion(question, sources, createHillContext(HELVELLYN));
    expect(result).toMatchObject({ hillIds: [HELVELLYN.id], message: { kind: 'answer' } });
  },
);

test('answers every general suggestion', async () => {
  for (const { question } of [sources, emptySources].flatMap(listSuggestions)) {
    const { message } = await answerQuestion(question, sources);
    expect([question, message.kind]).toEqual([question, 'answer']);
  }
});

test('any chat gives well-formed replies that call nothing safe', async () => {
  const phrasesByTerms = new Map(
    [...getLexicon().tokensByPhrase].map(([phrase, tokens]) => [
      tokens.map(({ type }) => type).join(),
      phrase,
    ]),
  );
  const values = [
    'Helvellyn',
    'Ben More',
    'Liathach',
    'Munros',
    'Skye',
    'Keswick',
    'Kinder Loop',
    '2026',
    'Saturday',
    'the day before',
    'over 900m',
    '3',
    '2nd',
    'at 9',
    'did I',
    'my',
  ];
  const phrase = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...phrasesByTerms.values()) },
    { weight: 5, arbitrary: fc.constantFrom(...values) },
    { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }) },
  );
  const question = fc
    .array(phrase, { minLength: 1, maxLength: 4 })
    .map((phrases) => phrases.join(' '));
  await fc.assert(
    fc.asyncProperty(
      fc.array(question, { minLength: 1, maxLength: 2 }),
      fc.boolean(),
      async (questions, isLogEmpty) => {
        const { message } = await askInOneChat(questions, isLogEmpty ? emptySources : sources);
        const ownWords = formatMessageText(message).replace(/“.*?”/g, '');
        expect(ownWords).not.toMatch(
          /^$|undefined|NaN|Infinity|\bnull\b|\bfalse\b|\[object|\bsafe\b/,
        );
      },
    ),
    { numRuns: 500 },
  );
});
