import type { SendRequest } from './TestPhone';

/** The server commits, and the response never arrives. */
export async function dropResponse(request: Request, send: SendRequest): Promise<Response> {
  await send(request);
  throw new TypeError('Network request failed');
}

export async function sendTwice(request: Request, send: SendRequest): Promise<Response> {
  await send(request.clone());
  return send(request);
}

export function respondWithError(status: number, code: string): SendRequest {
  return async () => Response.json({ code, params: {}, message: code }, { status });
}
