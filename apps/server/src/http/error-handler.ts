import type { ConflictCode, ErrorResponse } from "@innlatch/contracts";
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from "fastify";
import pg from "pg";
import { isTransientDatabaseError } from "../database/transient-errors";
import { ConflictError, HttpError, ValidationError } from "./errors";

/** Services check these rules first. The constraints are the guarantee under concurrency. */
const CONFLICT_CODES_BY_CONSTRAINT: Record<string, ConflictCode> = {
  devices_gateway_device_id_unique: "device_id_in_use",
  keycodes_idempotency_key_unique: "idempotency_key_reused",
  members_user_unique: "member_exists",
  spaces_name_unique: "space_name_taken",
  stays_no_overlap: "stay_overlap",
  stays_one_in_house_per_room: "room_occupied",
};

function createSchemaError(issues: FastifySchemaValidationError[], requestPart = "body"): HttpError {
  if (requestPart === "params") {
    return new HttpError(404, "not_found", "The id in the path is malformed");
  }
  const fields: Record<string, string> = {};
  for (const issue of issues) {
    const fieldPath = issue.instancePath.slice(1).replaceAll("/", ".") || requestPart;
    fields[fieldPath] ??= issue.message ?? "Check this value.";
  }
  return new ValidationError(`Invalid ${requestPart} fields: ${Object.keys(fields).join(", ")}`, fields);
}

/** Maps any thrown error to its HTTP form, and logs the unexpected ones. */
export function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.validation !== undefined) {
    return createSchemaError(error.validation, error.validationContext);
  }
  if (error instanceof pg.DatabaseError && error.constraint !== undefined) {
    const conflictCode = CONFLICT_CODES_BY_CONSTRAINT[error.constraint];
    if (conflictCode !== undefined) {
      return new ConflictError(conflictCode, `The request violates the constraint ${error.constraint}`);
    }
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(
      error.statusCode,
      error.statusCode === 413 ? "payload_too_large" : "bad_request",
      error.message,
    );
  }
  request.log.error({ err: error }, "Request failed");
  if (isTransientDatabaseError(error)) {
    return new HttpError(
      503,
      "service_unavailable",
      `The database is unreachable or busy; retry request ${request.id}`,
    );
  }
  return new HttpError(500, "internal_error", `Unexpected error; see the server log for request ${request.id}`);
}

export function sendErrorResponse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, extras } = toHttpError(error, request);
  void reply.code(statusCode).send({ code, message, ...extras } satisfies ErrorResponse);
}
