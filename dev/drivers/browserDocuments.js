import { getDocumentAsync } from 'expo-document-picker';
import clipboard from '../../drivers/clipboard';

const toBytes = async (blob) => new Uint8Array(await blob.arrayBuffer());

/** The documents driver for a browser, where sharing a file downloads it. */
export default {
  async pickFiles({ allowsMultiple = false } = {}) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
    return (assets ?? []).map(({ file }) => ({
      name: file.name,
      size: file.size,
      readBytes: () => toBytes(file),
      readRange: (offset, length) => toBytes(file.slice(offset, offset + length)),
    }));
  },

  async shareFile({ name, mimeType, writeContent }) {
    const parts = [];
    await writeContent((content) => parts.push(content));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    link.download = name;
    link.click();
  },

  shareText: clipboard.copyText,
};
