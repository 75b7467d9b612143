// Each case is self-contained, so that the browser test can send its source to the page.
export const FILES_CONTRACT = [
  {
    title: 'a missing file reads as null',
    run: async (files) => [
      await files.readText('a/none'),
      await files.readBytes('a/none'),
      await files.getSize('a/none'),
    ],
    expected: [null, null, null],
  },
  {
    title: 'append creates a file and its directories, then extends it',
    run: async (files) => {
      await files.append('b/c/log', 'Sgù');
      await files.append('b/c/log', 'rr');
      return files.readText('b/c/log');
    },
    expected: 'Sgùrr',
  },
  {
    title: 'write replaces longer content',
    run: async (files) => {
      await files.write('d/file', Uint8Array.of(1, 2, 3));
      await files.write('d/file', Uint8Array.of(9));
      return Array.from(await files.readBytes('d/file'));
    },
    expected: [9],
  },
  {
    title: 'readRange returns part of a file',
    run: async (files) => {
      await files.write('e/file', Uint8Array.of(1, 2, 3, 4));
      return Array.from(await files.readRange('e/file', 1, 2));
    },
    expected: [2, 3],
  },
  {
    title: 'move replaces its target',
    run: async (files) => {
      await files.write('f/source', 'new');
      await files.write('f/target', 'old');
      await files.move('f/source', 'f/target');
      return [await files.list('f'), await files.readText('f/target')];
    },
    expected: [['target'], 'new'],
  },
  {
    title: 'remove deletes a directory with its contents, and accepts a missing path',
    run: async (files) => {
      await files.write('g/h/file', 'text');
      await files.remove('g/h');
      await files.remove('g/h');
      return files.list('g');
    },
    expected: [],
  },
];
