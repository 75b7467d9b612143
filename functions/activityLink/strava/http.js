import { SERVICE_TIMEOUT_MS } from '../../account/serviceRequest';

/** Resolves for any status. `body` is null unless it is JSON, since an error may have none. */
export async function sendRequest(url, options) {
  const response = await fetch(url, {
    ...options,
    signal: AbortSignal.timeout(SERVICE_TIMEOUT_MS),
  });
  const { ok, status, headers } = response;
  const text = await response.text();
  const isJson = text !== '' && headers.get('content-type')?.includes('json');
  return { url, ok, status, headers, body: isJson ? JSON.parse(text) : null };
}

export function getSuccessBody({ url, ok, status, body }) {
  if (!ok) {
    throw new Error(`url=${url} responded with status=${status}, body=${JSON.stringify(body)}.`);
  }
  return body;
}
