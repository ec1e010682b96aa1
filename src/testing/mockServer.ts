import { http, HttpResponse, type JsonBodyType } from "msw";
import { setupServer } from "msw/node";

import type { ErrorResponse } from "../api/generated/types.gen";
import { fakeNetwork } from "./FakeNetwork";

export const API_URL = "http://api.test";

export interface RecordedRequest {
  body: unknown;
  query: Record<string, string>;
  params: Record<string, unknown>;
  headers: Record<string, string>;
}

/** A JSON body, a Response, or nothing for 204. */
type Reply = JsonBodyType | Response;
type Resolver = (request: RecordedRequest) => Reply | Promise<Reply>;

export function createErrorResponse(
  status: number,
  code: string,
  body: Partial<ErrorResponse> = {},
): Response {
  return HttpResponse.json(
    { code, message: code, fieldErrors: {}, details: {}, ...body },
    { status },
  );
}

export function createNetworkError(): Response {
  return HttpResponse.error();
}

// A route without a mock is a 404, so a test need not mock the other features on its screen.
export const mockServer = setupServer(
  http.all(`${API_URL}/*`, () =>
    fakeNetwork.isConnected ? createErrorResponse(404, "not_found") : createNetworkError(),
  ),
);

/**
 * Answers `route`, such as "POST /contracts/:id/sign", until the test ends or mocks it again.
 * Returns the list to which each received request is appended.
 */
export function mockApi(
  route: `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`,
  reply?: Reply | Resolver,
): RecordedRequest[] {
  const [method = "", path] = route.split(" ");
  const requests: RecordedRequest[] = [];
  const createHandler = http[method.toLowerCase() as keyof typeof http];

  mockServer.use(
    createHandler(`${API_URL}${path}`, async ({ request, params }) => {
      if (!fakeNetwork.isConnected) return createNetworkError();
      const text = await request.text();
      const recorded = {
        body: text ? JSON.parse(text) : undefined,
        query: Object.fromEntries(new URL(request.url).searchParams),
        params,
        headers: Object.fromEntries(request.headers),
      };
      requests.push(recorded);
      const result = typeof reply === "function" ? await reply(recorded) : reply;
      if (result instanceof Response) return result.clone();
      return result === undefined
        ? new HttpResponse(null, { status: 204 })
        : HttpResponse.json(result);
    }),
  );
  return requests;
}
