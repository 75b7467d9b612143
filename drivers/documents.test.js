import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { encodeText } from '../common/format/bytes';
import documents from './documents';
import files from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareChunks(name, chunks) {
  const writeContent = async (append) => chunks.forEach((chunk) => append(chunk));
  await documents.shareFile({ name, mimeType: 'text/csv', writeContent });
  return new File(shareAsync.mock.lastCall[0]);
}

test('a picked file has its name, size and content', async () => {
  await files.write('picked/copy', 'abcdef');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'log.csv', uri: await files.getUri('picked/copy') }],
  });
  const [file] = await documents.pickFiles();
  expect(file).toMatchObject({ name: 'log.csv', size: 6 });
  expect([...(await file.readRange(2, 3))]).toEqual([...encodeText('cde')]);
});

test('cancelling the picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documents.pickFiles()).toEqual([]);
});

test('a shared file holds its text and byte chunks in order', async () => {
  const file = await shareChunks('log.csv', ['Sgùrr ', encodeText('Mòr')]);
  expect(await file.text()).toBe('Sgùrr Mòr');
});

test('sharing under the same name replaces the earlier content', async () => {
  await shareChunks('log.csv', ['first']);
  expect(await (await shareChunks('log.csv', ['second'])).text()).toBe('second');
});

test('a name with separators stays one file name', async () => {
  expect((await shareChunks('Up/down #2?.gpx', ['a'])).name).toBe('Up-down-2-.gpx');
});
