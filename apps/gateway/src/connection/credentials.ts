import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { gatewayPublicKeySchema, pairGatewayResponseSchema } from "@innlatch/contracts/gateway";
import writeFileAtomic from "write-file-atomic";
import { z } from "zod";
import { parseJson } from "../parse-json";
import { PRIVATE_FILE_MODE, syncDirectory } from "../storage/durable-file";

const CREDENTIALS_FILE_NAME = "credentials.json";

export const privateKeySchema = gatewayPublicKeySchema.extend({ d: z.base64url() });
export type PrivateKey = z.infer<typeof privateKeySchema>;

const credentialsSchema = pairGatewayResponseSchema.extend({ serverUrl: z.string(), privateKey: privateKeySchema });
export type Credentials = z.infer<typeof credentialsSchema>;

/** Returns null when the file is missing or invalid. Pairing corrects both. */
export async function readCredentials(dataDirectory: string): Promise<Credentials | null> {
  const filePath = path.join(dataDirectory, CREDENTIALS_FILE_NAME);
  return existsSync(filePath) ? parseJson(await readFile(filePath, "utf8"), credentialsSchema) : null;
}

export async function writeCredentials(dataDirectory: string, credentials: Credentials): Promise<void> {
  const filePath = path.join(dataDirectory, CREDENTIALS_FILE_NAME);
  await writeFileAtomic(filePath, JSON.stringify(credentials), { mode: PRIVATE_FILE_MODE });
  await syncDirectory(dataDirectory);
}
