import type { ErrorResponse } from "@innlatch/contracts";
import type { NextFunction, Request, Response } from "express";
import { z } from "zod";

/** The errors that Express and its body parser raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

export class PanelError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorResponse,
  ) {
    super(body.message);
  }
}

export function createNotFoundError(message: string): PanelError {
  return new PanelError(404, { code: "not_found", message });
}

export function createValidationError(fields: Record<string, string>): PanelError {
  const message = Object.entries(fields)
    .map(([field, text]) => `${field}: ${text}`)
    .join("; ");
  return new PanelError(422, { code: "validation_failed", message, fields });
}

export function parseRequestBody<Body>(request: Pick<Request, "body">, schema: z.ZodType<Body>): Body {
  if (request.body === undefined) {
    const message = "Expected a JSON body with Content-Type: application/json";
    throw new PanelError(400, { code: "bad_request", message });
  }
  const result = schema.safeParse(request.body);
  if (!result.success) {
    const entries = result.error.issues.map((issue) => [issue.path.join(".") || "body", issue.message] as const);
    throw createValidationError(Object.fromEntries(entries));
  }
  return result.data;
}

export function handlePanelError(error: unknown, _request: Request, response: Response, next: NextFunction): void {
  if (error instanceof PanelError) {
    response.status(error.status).json(error.body);
    return;
  }
  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (clientError === undefined) {
    next(error);
    return;
  }
  const code = clientError.status === 413 ? "payload_too_large" : "bad_request";
  response.status(clientError.status).json({ code, message: clientError.message } satisfies ErrorResponse);
}
