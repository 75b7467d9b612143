// `sdk` is firebase/firestore or firebase/firestore/lite. Each has its own value classes.

function mapChildren(value, convert) {
  if (Array.isArray(value)) {
    return value.map(convert);
  }
  const converted = {};
  for (const key of Object.keys(value)) {
    // Firestore refuses undefined, so it is left out, as in JSON.
    if (value[key] !== undefined) {
      converted[key] = convert(value[key]);
    }
  }
  return converted;
}

const isPrimitive = (value) => value === null || typeof value !== 'object';

export function encodeValue(sdk, value) {
  if (isPrimitive(value) || value instanceof Date || value instanceof sdk.FieldValue) {
    return value;
  }
  if (ArrayBuffer.isView(value)) {
    return sdk.Bytes.fromUint8Array(value);
  }
  return mapChildren(value, (child) => encodeValue(sdk, child));
}

function decodeValue(sdk, value) {
  if (isPrimitive(value)) {
    return value;
  }
  if (value instanceof sdk.Bytes) {
    return value.toUint8Array();
  }
  if (value instanceof sdk.Timestamp) {
    return value.toDate();
  }
  return mapChildren(value, (child) => decodeValue(sdk, child));
}

export const decodeDocument = (sdk, snapshot) => decodeValue(sdk, snapshot.data() ?? null);

export const decodeDocuments = (sdk, querySnapshot) =>
  querySnapshot.docs.map((snapshot) => ({ id: snapshot.id, data: decodeDocument(sdk, snapshot) }));

/** In `orderBy`, the field `__name__` is the document's id. */
export function buildQuery(sdk, store, { path, where = [], orderBy = [], startAfter, limit }) {
  return sdk.query(
    sdk.collection(store, path),
    ...where.map((filter) => sdk.where(...filter)),
    ...orderBy.map((order) => sdk.orderBy(...order)),
    ...(startAfter ? [sdk.startAfter(...startAfter)] : []),
    ...(limit ? [sdk.limit(limit)] : []),
  );
}
