import { getFunctionUrl } from '../shared/ports';

/** Rejects when the response status is not 2xx. */
export async function postToFunction(
  basePort: number,
  functionName: string,
  request: Pick<RequestInit, 'headers' | 'body'> = {},
): Promise<Response> {
  const response = await fetch(getFunctionUrl(basePort, functionName), {
    method: 'POST',
    ...request,
  });
  if (!response.ok) {
    throw new Error(
      `${functionName} failed with status ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}
