// Stands in for Firebase Hosting: serves its public directory and applies its function rewrites.
import { readFileSync } from 'node:fs';
import http from 'node:http';
import express from 'express';
import { BASE_PORTS } from '../backend/addresses.mjs';
import { listen } from '../backend/listen';

function createProxy(functionUrl) {
  return (request, response) => {
    const { method, headers, originalUrl } = request;
    const upstream = http.request(functionUrl + originalUrl, { method, headers }, (reply) => {
      response.writeHead(reply.statusCode, reply.headers);
      reply.pipe(response);
    });
    upstream.on('error', () => response.destroy());
    request.pipe(upstream);
  };
}

export default {
  port: BASE_PORTS.web,
  start(context) {
    const { hosting } = JSON.parse(readFileSync('firebase.json', 'utf8'));
    const app = express().use(express.static(hosting.public, { dotfiles: 'allow' }));
    for (const rewrite of hosting.rewrites) {
      const functionUrl = `${context.functionsUrl}/${rewrite.function.functionId}`;
      app.use(rewrite.source.replace(/\/\*\*$/, ''), createProxy(functionUrl));
    }
    return listen(http.createServer(app), context);
  },
};
