import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";
import type { Pool } from "pg";
import { ConfigurationError, type Configuration } from "./configuration";
import type { ServerSettings } from "./server-context";

export function getErrorText(error: unknown): string {
  // Node reports one error for each address of a host name, and no message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorText).join(", ");
  }
  return error instanceof Error ? error.message : String(error);
}

export async function verifyDatabaseConnection(pool: Pool): Promise<void> {
  try {
    await pool.query("SELECT 1");
  } catch (error) {
    throw new ConfigurationError(`Cannot connect to the database in DATABASE_URL: ${getErrorText(error)}`);
  }
}

function readConfiguredFile(variableName: string, filePath: string): Buffer {
  try {
    return readFileSync(filePath);
  } catch (error) {
    throw new ConfigurationError(`Cannot read the file in ${variableName}: ${getErrorText(error)}`);
  }
}

/** Null when the server does not terminate TLS itself. */
export function loadTlsCredentials({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: Pick<Configuration, "TLS_CERT_FILE" | "TLS_KEY_FILE">): ServerSettings["tls"] {
  if (TLS_CERT_FILE === undefined || TLS_KEY_FILE === undefined) {
    return null;
  }
  const credentials = {
    cert: readConfiguredFile("TLS_CERT_FILE", TLS_CERT_FILE),
    key: readConfiguredFile("TLS_KEY_FILE", TLS_KEY_FILE),
  };
  try {
    createSecureContext(credentials);
  } catch (error) {
    throw new ConfigurationError(
      `TLS_CERT_FILE must be a PEM certificate and TLS_KEY_FILE its private key: ${getErrorText(error)}`,
    );
  }
  return credentials;
}
