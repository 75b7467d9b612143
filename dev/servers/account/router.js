import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { listen } from '../../backend/listen';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'content-type',
};

export const createPageResponse = (title, body) =>
  new Response(
    `<!doctype html><html lang="en-GB"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>${title}</title>
    <style>body { font: 16px system-ui; max-width: 22em; margin: 3em auto; padding: 0 1em }
    input, button { display: block; box-sizing: border-box; width: 100%; margin: 0.5em 0; padding: 0.8em; font: inherit }</style>
    <h1>${title}</h1>${body}</html>`,
    { headers: { 'content-type': 'text/html' } },
  );

export const createErrorResponse = (status, body) => Response.json(body, { status });

async function readBody(request) {
  const text = await readText(request);
  const isJson = text && request.headers['content-type']?.includes('json');
  return isJson ? JSON.parse(text) : Object.fromEntries(new URLSearchParams(text));
}

async function routeRequest(routes, request) {
  if (request.method === 'OPTIONS') {
    return new Response();
  }
  const { pathname, searchParams } = new URL(request.url, 'http://localhost');
  const requestLine = `${request.method} ${pathname}`;
  const [pattern, handle] = routes.find(([candidate]) => candidate.test(requestLine)) ?? [];
  if (!pattern) {
    return createErrorResponse(404, { error: `No route matches ${requestLine}.` });
  }
  return handle({
    params: pattern.exec(requestLine).groups,
    query: Object.fromEntries(searchParams),
    headers: request.headers,
    body: await readBody(request),
  });
}

/** Serves `routes` of `[pattern, handle]`. A pattern matches "METHOD /path", and `handle` returns a Response. */
export function serveRoutes(routes, context) {
  const server = http.createServer(async (request, response) => {
    const result = await routeRequest(routes, request).catch((error) =>
      createErrorResponse(500, { error: error.message }),
    );
    response.writeHead(result.status, { ...CORS_HEADERS, ...Object.fromEntries(result.headers) });
    response.end(await result.text());
  });
  return listen(server, context);
}
