import type { ErrorCode } from "@/data/generated";

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
type RouteData = { url: string; body?: unknown; path?: unknown };

export type RecordedRequest<Data extends RouteData = RouteData> = {
  method: string;
  /** The route's template, such as "/lessons/{lesson_id}". */
  url: string;
  path: Data["path"];
  query: Record<string, string>;
  body: Data["body"];
  accessToken: string | undefined;
};

export type Route = { method: Method; url: string; handle(request: RecordedRequest): unknown };

/** Types a route by its generated `…Data` and `…Response`. A handler may return a raw Response. */
export function defineRoute<Data extends RouteData, Result>(
  method: Method,
  url: Data["url"],
  handle: (request: RecordedRequest<Data>) => Result | Response | Promise<Result | Response>,
): Route {
  return { method, url, handle };
}

export function createErrorResponse(status: number, code: ErrorCode, message: string): Response {
  return Response.json({ code, message }, { status });
}

function matchPath(template: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(pathname);
  return match && { ...match.groups };
}

/** An API behind a `fetch` function. Of two routes for one URL, the later one answers. */
export function createInMemoryApi(initialRoutes: Route[]) {
  const routes = [...initialRoutes];
  const requests: RecordedRequest[] = [];

  async function answerRequest(input: RequestInfo | URL): Promise<Response> {
    const request = new Request(input);
    const { pathname, searchParams } = new URL(request.url);
    const route = routes.findLast(
      ({ method, url }) => method === request.method && matchPath(url, pathname),
    );
    if (!route)
      return createErrorResponse(404, "not_found", `No route for ${request.method} ${pathname}.`);
    const isJson = request.headers.get("Content-Type") === "application/json";
    const recordedRequest = {
      method: route.method,
      url: route.url,
      path: matchPath(route.url, pathname),
      query: Object.fromEntries(searchParams),
      body: isJson ? await request.json() : undefined,
      accessToken: request.headers.get("Authorization")?.replace("Bearer ", ""),
    };
    requests.push(recordedRequest);
    const result = await route.handle(recordedRequest);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }

  return {
    fetch: answerRequest,
    addRoutes: (...addedRoutes: Route[]) => void routes.push(...addedRoutes),
    listRequests: (method: Method, url: string) =>
      requests.filter((request) => request.method === method && request.url === url),
  };
}
