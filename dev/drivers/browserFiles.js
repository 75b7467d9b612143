// The files driver on the browser's origin private file system (OPFS).

async function getDirectory(names, options) {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

const splitPath = (path) => path.split('/').filter(Boolean);

async function getParent(path, options) {
  const names = splitPath(path);
  return { parent: await getDirectory(names.slice(0, -1), options), name: names.at(-1) };
}

async function getHandle(path, options) {
  const { parent, name } = await getParent(path, options);
  return parent.getFileHandle(name, options);
}

function mapMissingToNull(error) {
  if (error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

const getFile = (path) =>
  getHandle(path)
    .then((handle) => handle.getFile())
    .catch(mapMissingToNull);

async function writeContent(path, data, { keepExistingData }) {
  const handle = await getHandle(path, { create: true });
  const position = keepExistingData ? (await handle.getFile()).size : 0;
  const stream = await handle.createWritable({ keepExistingData });
  await stream.write({ type: 'write', position, data });
  await stream.close();
}

const toBytes = async (blob) => blob && new Uint8Array(await blob.arrayBuffer());

const browserFiles = {
  readText: async (path) => (await getFile(path))?.text() ?? null,
  readBytes: async (path) => toBytes(await getFile(path)),
  readRange: async (path, offset, length) =>
    toBytes((await getFile(path)).slice(offset, offset + length)),
  write: (path, content) => writeContent(path, content, { keepExistingData: false }),
  append: (path, content) => writeContent(path, content, { keepExistingData: true }),
  async move(sourcePath, targetPath) {
    await browserFiles.write(targetPath, await getFile(sourcePath));
    await browserFiles.remove(sourcePath);
  },
  async remove(path) {
    await getParent(path)
      .then(({ parent, name }) => parent.removeEntry(name, { recursive: true }))
      .catch(mapMissingToNull);
  },
  async list(path) {
    const directory = await getDirectory(splitPath(path)).catch(mapMissingToNull);
    return directory ? Array.fromAsync(directory.keys()) : [];
  },
  getSize: async (path) => (await getFile(path))?.size ?? null,
  getUri: async (path) => URL.createObjectURL((await getFile(path)) ?? new Blob()),
  async getFreeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
};

export default browserFiles;
