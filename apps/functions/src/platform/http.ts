import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

export interface JsonResponse {
  status: number;
  body: object;
}

/** Throws an `invalid-argument` error that names each invalid field. */
export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): z.output<Schema> {
  const result = schema.safeParse(data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

/** Returns the result of `handleRequest` with status 200, or its HttpsError as `{ error }`. */
export async function createJsonResponse(
  handleRequest: () => Promise<object | void>,
): Promise<JsonResponse> {
  try {
    return { status: 200, body: (await handleRequest()) ?? {} };
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    return { status: error.httpErrorCode.status, body: { error: error.message } };
  }
}
