export const SERVICE_TIMEOUT_MS = 10_000;

/** Resolves to the JSON body, or null if it is empty. An HTTP error rejects with its `status`. */
export async function requestService(url, options) {
  const response = await fetch(url, {
    ...options,
    signal: AbortSignal.timeout(SERVICE_TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) {
    // The path can hold a purchase token, so only the host is logged.
    const message = `host=${new URL(url).host} responded with status=${response.status}.`;
    throw Object.assign(new Error(message), { status: response.status });
  }
  return text ? JSON.parse(text) : null;
}

export const postForm = (url, fields, headers) =>
  requestService(url, { method: 'POST', headers, body: new URLSearchParams(fields) });
