import * as v from 'valibot';
import { createTextSchema } from '../../../common/schemas';
import { idSchema } from '../../../common/storage/defineCollection';
import { MAX_CHUNK_LENGTH } from './chunks';

/**
 * A link may drop, repeat, delay and reorder messages.
 * @typedef {object} WatchLinkDriver
 * @property {(text: string) => Promise} send resolves once sent, not once received; may never settle
 * @property {(listener: (text: string) => void) => () => void} subscribe
 */

const PROTOCOL_VERSION = 1;
export const MAX_MESSAGE_LENGTH = 4000;
const MAX_CHUNK_COUNT = 4000;

/**
 * `code` is 'unreachable' (no reply), 'version' (the apps use different protocols), 'storage' (the
 * phone cannot save) or 'invalid' (a request or payload cannot be read).
 */
export class WatchLinkError extends Error {
  constructor(code, { cause } = {}) {
    super(`The watch link request failed with code=${code}.`);
    this.name = 'WatchLinkError';
    this.code = code;
    this.cause = cause;
  }
}

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const chunkCountSchema = v.pipe(countSchema, v.maxValue(MAX_CHUNK_COUNT));
const chunkSchema = v.pipe(
  v.object({
    checksum: v.number(),
    chunkCount: chunkCountSchema,
    index: countSchema,
    data: createTextSchema(MAX_CHUNK_LENGTH),
  }),
  v.check(({ index, chunkCount }) => index < chunkCount),
);

/** The watch makes every request, and each is safe to repeat. */
const SCHEMAS_BY_TYPE = new Map(
  Object.entries({
    putStatus: {
      request: v.object({ pendingWalkCount: countSchema, isRecording: v.boolean() }),
      reply: v.object({ checksum: v.number(), chunkCount: chunkCountSchema }),
    },
    getSettingsChunk: { request: v.object({ index: countSchema }), reply: chunkSchema },
    putWalkChunk: {
      request: v.object({ walkId: idSchema, chunk: chunkSchema }),
      reply: v.object({ nextIndex: countSchema, isStored: v.boolean() }),
    },
  }),
);

// Every protocol version keeps this envelope, so that each end can report a mismatch.
const messageSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_MESSAGE_LENGTH),
  v.parseJson(),
  v.object({
    version: v.number(),
    requestId: idSchema,
    type: v.optional(v.string()),
    body: v.optional(v.unknown()),
    errorCode: v.optional(v.string()),
  }),
);

export const encodeMessage = (fields) => JSON.stringify({ version: PROTOCOL_VERSION, ...fields });

/** Null if `text` is not a message. */
export function decodeMessage(text) {
  const result = v.safeParse(messageSchema, text, { abortEarly: true });
  return result.success ? result.output : null;
}

/** `direction` is 'request' or 'reply'. Throws a WatchLinkError unless the body is valid. */
export function parseBody({ version, errorCode, body }, { type, direction }) {
  if (version !== PROTOCOL_VERSION) {
    throw new WatchLinkError('version');
  }
  const schema = SCHEMAS_BY_TYPE.get(type)?.[direction];
  if (errorCode || !schema || !v.is(schema, body)) {
    throw new WatchLinkError(errorCode === 'storage' ? errorCode : 'invalid');
  }
  return body;
}
