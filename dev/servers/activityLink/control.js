export const ACTIVITY_SERVICE_PORT = 8711;
export const CLIENT = { id: '1001', secret: 'stand-in-secret' };
export const WEBHOOK_SECRET = 'stand-in-webhook-secret';

/** Returns `runCommand(name, input)`, which calls a function in commands.js on the server. */
export function createCommandRunner(serverUrl) {
  return async function runCommand(name, input = {}) {
    const response = await fetch(`${serverUrl}/control/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(input),
    });
    const body = await response.json();
    if (!response.ok) {
      throw new Error(`command=${name} failed with status=${response.status}: ${body.error}`);
    }
    return body;
  };
}
