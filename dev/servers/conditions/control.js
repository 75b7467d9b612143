export const CONDITIONS_PORT = 8710;

/** Posts `body` to one of this server's control endpoints, and resolves to its JSON reply. */
export async function postControl(serverUrl, endpoint, body = {}) {
  // Sent as plain text, which needs no CORS preflight.
  const response = await fetch(`${serverUrl}/${endpoint}`, {
    method: 'POST',
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`endpoint=${endpoint} responded with status=${response.status}.`);
  }
  return response.json();
}
