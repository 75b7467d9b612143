import http from 'node:http';
import express from 'express';
import { listen } from '../backend/listen';
import { allowAnyOrigin } from '../backend/serveRoutes';
import { CONDITIONS_PORT } from './conditions/control';
import { createEmulatorDataRouter } from './conditions/emulatorData';
import { createWeatherRouter } from './conditions/weatherService';

export default {
  port: CONDITIONS_PORT,
  getSettings: ({ url }) => ({ WEATHER_URL: url }),
  start(context) {
    const app = express()
      .use(allowAnyOrigin, express.json({ type: 'text/plain' }))
      .use(createWeatherRouter(), createEmulatorDataRouter(context));
    return listen(http.createServer(app), context);
  },
};
