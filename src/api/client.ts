import { isAxiosError } from "axios";

import { i18n } from "../i18n";
import { convertAxiosError, hasErrorCode } from "./ApiError";
import { client } from "./generated/client.gen";

export const REQUEST_TIMEOUT_MS = 8000;

interface ApiCredentials {
  token: string;
  /** Called when the server no longer accepts `token`. */
  onExpired: () => void;
}

let credentials: ApiCredentials | null = null;

export function setApiUrl(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl });
}

export function setApiCredentials(nextCredentials: ApiCredentials | null): void {
  credentials = nextCredentials;
}

/** `authorization` is the failed request's header: an earlier session's late 401 is ignored. */
export function endSessionIfExpired(error: unknown, authorization: unknown): void {
  if (hasErrorCode(error, "unauthenticated") && authorization === `Bearer ${credentials?.token}`) {
    credentials?.onExpired();
  }
}

client.setConfig({
  auth: () => credentials?.token,
  timeout: REQUEST_TIMEOUT_MS,
  // Without this, axios reports a timeout with the same code as an aborted connection.
  transitional: { clarifyTimeoutError: true },
});

client.instance.interceptors.request.use((request) => {
  request.headers.set("Accept-Language", i18n.language);
  return request;
});

client.instance.interceptors.response.use(undefined, (cause: unknown) => {
  const error = convertAxiosError(cause);
  if (isAxiosError(cause)) endSessionIfExpired(error, cause.config?.headers.Authorization);
  throw error;
});
