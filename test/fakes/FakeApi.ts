type Handler = () => unknown;

/** Answers the routes in `handlers`, keyed as `GET /crews`, and every other route with a 404. */
export class FakeApi {
  /** The requests other than GET, in order. */
  readonly mutations: { route: string; body?: unknown }[] = [];

  constructor(private readonly handlers: Record<string, Handler> = {}) {}

  fetch = async (input: RequestInfo | URL): Promise<Response> => {
    const request = input as Request;
    const { pathname, search } = new URL(request.url);
    const route = `${request.method} ${pathname}${search}`;
    const text = await request.text();
    const body: unknown = text === '' ? undefined : JSON.parse(text);
    if (request.method !== 'GET') this.mutations.push({ route, body });

    const handler = this.handlers[route];
    if (!handler) return Response.json({ code: 'not_found', params: {} }, { status: 404 });
    return Response.json(handler() ?? null);
  };
}
