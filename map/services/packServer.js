import { CancelledError } from '../../common/async';
import { UserFacingError } from '../../common/errors';
import { decodeText } from '../../common/format/bytes';
import { CATALOGUE_FILE_NAME, parseCatalogue } from './packManifest';

// Long enough for one chunk at about 50 kbit/s.
const DEFAULT_TIMEOUT_MS = 90_000;

const createReplyError = () =>
  new UserFacingError(
    'The map server sent something unexpected. If this Wi-Fi needs you to sign in, do that and try again.',
    { code: 'bad-reply' },
  );

/** A client for the static files under `baseUrl`. */
export function createPackServer({ baseUrl, network, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  async function sendRequest(path, { headers, signal }) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    try {
      const response = await fetch(`${baseUrl}/${path}`, { headers, signal: controller.signal });
      return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
    } catch (cause) {
      throw signal?.aborted
        ? new CancelledError()
        : new UserFacingError('The connection dropped. Try again when you have a better signal.', {
            code: 'offline',
            cause,
          });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  async function fetchBytes(path, options) {
    if (!network.isOnline()) {
      throw new UserFacingError('You are offline. Try again when you have a signal.', {
        code: 'offline',
      });
    }
    const reply = await sendRequest(path, options);
    if (reply.status !== 200 && reply.status !== 206) {
      throw new UserFacingError('Maps cannot be downloaded just now. Try again later.', {
        code: 'server',
      });
    }
    return reply;
  }

  return {
    async fetchCatalogue({ signal }) {
      const packs = parseCatalogue(
        decodeText((await fetchBytes(CATALOGUE_FILE_NAME, { signal })).bytes),
      );
      if (!packs) {
        throw createReplyError();
      }
      return packs;
    },

    /** At least `length` bytes from `offset`: a server that ignores ranges sends all the rest. */
    async fetchRange({ pack, file, offset, length, signal }) {
      const { status, bytes } = await fetchBytes(
        `${pack.id}/${file.name}?version=${pack.version}`,
        {
          headers: { Range: `bytes=${offset}-${offset + length - 1}` },
          signal,
        },
      );
      const isPartial = status === 206;
      if (bytes.length !== (isPartial ? length : file.sizeBytes)) {
        throw createReplyError();
      }
      return isPartial ? bytes : bytes.slice(offset);
    },
  };
}
