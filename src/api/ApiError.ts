import { isAxiosError } from "axios";

/** `network`: no response. `timeout`: no response in time. `server`: the server refused or failed. */
export type ApiErrorKind = "network" | "timeout" | "server";

interface ApiErrorProperties {
  /** The HTTP status. Absent without a response, and in a socket acknowledgement. */
  status?: number;
  code?: string;
  /** Field name to field error code. */
  fieldErrors?: Record<string, string>;
  details?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** The only error that an HTTP call or a socket call rejects with. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly fieldErrors: Record<string, string>;
  readonly details: Record<string, string>;
  readonly retryAfterSeconds: number | undefined;

  constructor(kind: ApiErrorKind, message: string, properties: ApiErrorProperties = {}) {
    super(message);
    this.kind = kind;
    this.status = properties.status;
    this.code = properties.code;
    this.fieldErrors = properties.fieldErrors ?? {};
    this.details = properties.details ?? {};
    this.retryAfterSeconds = properties.retryAfterSeconds;
  }

  /** Whether the same request may succeed later. A 401 may, after the next sign-in. */
  get isRetryable(): boolean {
    if (this.kind !== "server") return true;
    if (this.status === undefined) return RETRYABLE_ACK_CODES.includes(this.code ?? "");
    return this.status >= 500 || RETRYABLE_STATUSES.includes(this.status);
  }
}

const RETRYABLE_STATUSES = [401, 408, 429];
const RETRYABLE_ACK_CODES = [
  "internal_error",
  "service_unavailable",
  "unauthenticated",
  "rate_limited",
];

type ErrorBody = Pick<ApiErrorProperties, "fieldErrors" | "details"> & {
  code: string;
  message: string;
};

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}

/** Builds the error for a refusal. `body` may be plain text or HTML, as from a proxy. */
export function createServerError(body: unknown, status?: number, retryAfter?: string): ApiError {
  if (!isErrorBody(body)) {
    return new ApiError("server", `Request failed with status ${status}`, {
      status,
      retryAfterSeconds: Number(retryAfter) || undefined,
    });
  }
  const { message, code, fieldErrors, details } = body;
  const retryAfterSeconds = Number(details?.retryAfterSeconds ?? retryAfter) || undefined;
  return new ApiError("server", message, { status, code, fieldErrors, details, retryAfterSeconds });
}

/** Converts an axios failure to an ApiError. A cancellation or any other value is returned as is. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === "ERR_CANCELED") return error;
  if (error.response) {
    const { data, status, headers } = error.response;
    return createServerError(data, status, headers["retry-after"]);
  }
  return new ApiError(error.code === "ETIMEDOUT" ? "timeout" : "network", error.message);
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
