import { createGuideSources } from '../../test/support/guideSources';
import { openHillLog } from '../../test/support/hillLog';
import { guideMessages } from './collections';
import { createGuide } from './createGuide';

const QUESTION = 'how high is Skiddaw';

async function openChatWithMessage() {
  const log = await openHillLog();
  const guide = createGuide({
    ...createGuideSources(log, { today: '2027-01-07' }),
    createId: () => 'message-0',
  });
  const { message } = await guide.askQuestion(QUESTION);
  await guide.saveMessage(message);
  return { ...log, guide, message };
}

test('messages are neither synced nor backed up', () => {
  expect(guideMessages).toMatchObject({ isSynced: false, isBackedUp: false });
});

test('history survives a restart', async () => {
  const { files } = await openChatWithMessage();
  const { database } = await openHillLog(files);
  expect(database.list(guideMessages)).toMatchObject([
    { question: QUESTION, answer: 'Skiddaw is 930 m high.' },
  ]);
});

test('clearing leaves no record or tombstone', async () => {
  const { guide, files } = await openChatWithMessage();
  await guide.clearHistory();
  const { database } = await openHillLog(files);
  expect(database.listStored(guideMessages)).toEqual([]);
});

test('the 201st message replaces the oldest', async () => {
  const { guide, database, message } = await openChatWithMessage();
  for (let index = 1; index <= 200; index += 1) {
    await guide.saveMessage({ ...message, id: `message-${index}` });
  }
  expect(database.list(guideMessages)).toHaveLength(200);
  expect(database.get(guideMessages, 'message-0')).toBeNull();
});
