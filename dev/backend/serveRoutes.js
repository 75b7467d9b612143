import http from 'node:http';
import express from 'express';
import { listen } from './listen';

// A control command can carry the streams of a whole track.
const MAX_BODY_SIZE = '50mb';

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

/** Express middleware that lets the app, on another port, call a stand-in server. */
export function allowAnyOrigin(request, response, next) {
  response.set({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'content-type',
  });
  next();
}

async function runHandler(handleRequest, { params, query, headers, body = {} }) {
  try {
    return await handleRequest({ params, query, headers, body });
  } catch (error) {
    return createErrorResponse(500, { error: error.message });
  }
}

/**
 * Serves `routes` of `[method, expressPath, handleRequest]`. `handleRequest` takes
 * `{ params, query, headers, body }` and returns a Response.
 */
export function serveRoutes(routes, context) {
  const app = express().use(
    allowAnyOrigin,
    express.json({ limit: MAX_BODY_SIZE }),
    express.urlencoded(),
  );
  for (const [method, path, handleRequest] of routes) {
    app[method.toLowerCase()](path, async (request, response) => {
      const result = await runHandler(handleRequest, request);
      response.writeHead(result.status, Object.fromEntries(result.headers));
      response.end(await result.text());
    });
  }
  return listen(http.createServer(app), context);
}
