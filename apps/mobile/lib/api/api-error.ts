import { errorResponseSchema, type ErrorCode, type ErrorDetails, type ErrorResponse } from "@innlatch/contracts";
import { AxiosError } from "axios";

export type ApiErrorCode = ErrorCode | "network_error" | "timeout" | "offline";

/** A reverse proxy answers with these statuses when it cannot reach the server. */
const PROXY_FAILURE_STATUSES = [502, 503, 504];

export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ApiErrorCode;
  readonly fields: Record<string, string>;
  readonly details: ErrorDetails;

  constructor({ code, message, fields = {}, details = {} }: Omit<ErrorResponse, "code"> & { code: ApiErrorCode }) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof ApiError ? error.details : {};
}

export function isConnectivityError(error: unknown): boolean {
  return hasErrorCode(error, "network_error", "timeout", "offline");
}

export function createApiError({ response, code, message }: AxiosError): ApiError {
  const body = errorResponseSchema.safeParse(response?.data);
  if (body.success) {
    return new ApiError(body.data);
  }
  if (code === AxiosError.ETIMEDOUT) {
    return new ApiError({ code: "timeout", message });
  }
  const isUnreachable = response === undefined || PROXY_FAILURE_STATUSES.includes(response.status);
  return new ApiError({ code: isUnreachable ? "network_error" : "internal_error", message });
}
