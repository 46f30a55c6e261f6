import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { z } from 'zod';

import { type DevMethodName, type DevRequest, devRequestSchemas } from '../shared/devApi';
import { DEV_PROJECT_ID } from '../shared/settings';
import type { ApiHandlers } from './createApiHandlers';
import { createRecordingRoutes } from './recordingRoutes';

function createApiRoute<Name extends DevMethodName>(
  name: Name,
  handleRequest: ApiHandlers[Name],
): RequestHandler {
  return async (request, response) => {
    const parsedBody = devRequestSchemas[name].safeParse(request.body);
    if (!parsedBody.success) {
      response.status(400).type('text').send(z.prettifyError(parsedBody.error));
      return;
    }
    try {
      response.json({ result: await handleRequest(parsedBody.data as DevRequest<Name>) });
    } catch (error) {
      response.status(500).type('text').send(String(error));
    }
  };
}

export function createHttpApp(handlers: ApiHandlers, dataDirectory: string): Express {
  const app = express();
  app.use(cors());
  app.use(createRecordingRoutes(dataDirectory));
  for (const name of Object.keys(handlers) as DevMethodName[]) {
    app.post(`/api/${name}`, express.json(), createApiRoute(name, handlers[name]));
  }
  // An app whose network is switched off sends its callables here instead of to the emulator.
  app.use(`/${DEV_PROJECT_ID}`, (_request, response) => response.sendStatus(503));
  return app;
}
