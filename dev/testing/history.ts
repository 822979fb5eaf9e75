import type { OperationExportQuery, Verification } from "@innlatch/contracts";
import { createSystemActor, type Actor } from "@innlatch/server/features/auth/actor";
import { recordOperations, type NewOperation } from "@innlatch/server/features/operations/record-operation";
import { parse } from "csv-parse/sync";
import { getResponseData } from "./api-client";
import type { ClientOwner } from "./queries";
import type { TestProperty } from "./test-hotel";
import { waitUntil } from "./wait-until";

/** Appends operations without their cause, such as those of past days. Returns their ids. */
export function insertTestOperations(
  { backend, property }: TestProperty,
  operations: readonly NewOperation[],
  actor: Pick<Actor, "type" | "id"> = createSystemActor(property.id),
): Promise<string[]> {
  return backend.context.database
    .transaction()
    .execute((transaction) => recordOperations(transaction, { ...actor, propertyId: property.id }, operations));
}

/** Runs `statements` as the database's owner could: with the append-only triggers switched off. */
export async function tamperWithHistory({ backend }: TestProperty, statements: string): Promise<void> {
  await backend.context.pool.query(`
    ALTER TABLE chain_entries DISABLE TRIGGER USER;
    ALTER TABLE operations DISABLE TRIGGER USER;
    ${statements};
    ALTER TABLE operations ENABLE TRIGGER USER;
    ALTER TABLE chain_entries ENABLE TRIGGER USER
  `);
}

/** Starts a verification and resolves with its result, however long it takes. */
export async function verifyTestHistory({ client }: ClientOwner): Promise<Verification> {
  await getResponseData(client.post("/operations/verifications"));
  return waitUntil(
    () => getResponseData(client.get<Verification>("/operations/verifications/latest")),
    (verification) => !verification.isRunning,
  );
}

/** The rows of the export, by column header. Like LibreOffice, this also splits at semicolons and tabs. */
export async function fetchCsvRecords(
  { client }: ClientOwner,
  params: Partial<OperationExportQuery> = {},
): Promise<Record<string, string>[]> {
  const text = await getResponseData(client.get<string>("/operations.csv", { params }));
  return parse<Record<string, string>>(text, { bom: true, columns: true, delimiter: [",", ";", "\t"] });
}
