import type { ConflictCode, ErrorCode, ErrorDetails, ErrorResponse, UnauthorizedCode } from "@innlatch/contracts";

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string,
    readonly extras: Pick<ErrorResponse, "fields" | "details"> = {},
  ) {
    super(message);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code: UnauthorizedCode, message: string) {
    super(401, code, message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message: string) {
    super(403, "forbidden", message);
  }
}

export class NotFoundError extends HttpError {
  constructor(entityName: string, id: string) {
    super(404, "not_found", `${entityName} ${id} was not found`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: ConflictCode, message: string, details?: ErrorDetails) {
    super(409, code, message, { details });
  }
}

export class ValidationError extends HttpError {
  /** `message` is for developers. Each value in `fields` is user-facing text. */
  constructor(message: string, fields: Record<string, string>) {
    super(422, "validation_failed", message, { fields });
  }
}
