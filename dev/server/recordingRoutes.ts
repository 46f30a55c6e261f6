import { type NextFunction, type Request, type Response, Router } from 'express';

import {
  getObjectDirectory,
  RECORDINGS_PATH,
  signRequest,
  writeObjectFile,
} from '../fakes/functions/FakeRecordingStore';

type ObjectRequest = Request<{ keySegments: string[] }>;

function getKey(request: ObjectRequest): string {
  return request.params.keySegments.join('/');
}

function requireSignature(request: ObjectRequest, response: Response, next: NextFunction): void {
  const expiresAtMs = Number(request.query.expiresAtMs);
  const expectedSignature = signRequest(request.method, getKey(request), expiresAtMs);
  if (request.query.signature === expectedSignature && Date.now() < expiresAtMs) next();
  else response.status(403).send('The signature is invalid or has expired');
}

/** Serves the signed URLs of FakeRecordingStore: a PUT, and a GET that supports ranges. */
export function createRecordingRoutes(dataDirectory: string): Router {
  const router = Router();
  const path = `${RECORDINGS_PATH}/*keySegments`;

  router.put(path, requireSignature, async (request, response) => {
    await writeObjectFile(dataDirectory, getKey(request), request);
    response.end();
  });

  router.get(path, requireSignature, (request, response) => {
    response.sendFile(getKey(request), { root: getObjectDirectory(dataDirectory) });
  });

  return router;
}
