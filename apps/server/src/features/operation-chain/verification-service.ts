import { setTimeout as sleep } from "node:timers/promises";
import type { Verification } from "@innlatch/contracts";
import type { Database } from "../../database/database";
import type { ServerContext } from "../../server-context";
import { formatOptionalInstant } from "../../time/hotel-time";
import type { PropertyRow } from "../properties/property-repository";
import { EMPTY_FINDINGS } from "./chain-checker";
import { findVerificationRow, requestVerification } from "./verification-repository";
import { runRequestedVerification } from "./verification-runner";

/** Half of the app's request timeout. */
const RESULT_TIMEOUT_MS = 5000;
const RESULT_POLL_INTERVAL_MS = 50;

const NO_RESULT = { ...EMPTY_FINDINGS, isValid: null, verifiedAt: null };

export async function getVerification(database: Database, property: PropertyRow): Promise<Verification> {
  const row = await findVerificationRow(database, property.id);
  if (row === undefined) {
    return { ...NO_RESULT, isRunning: false, progress: 0 };
  }
  return {
    ...row,
    isValid: row.verifiedAt === null ? null : row.violation === null,
    verifiedAt: formatOptionalInstant(row.verifiedAt, property.timeZone),
    isRunning: row.requestedAt !== null,
  };
}

/**
 * Starts a verification, or joins the one in progress on any server process, and waits for its result.
 * After RESULT_TIMEOUT_MS it returns `isRunning` with no result, and the run continues.
 */
export async function verifyHistory(context: ServerContext, property: PropertyRow): Promise<Verification> {
  const deadline = performance.now() + RESULT_TIMEOUT_MS;
  await requestVerification(context.database, property.id);
  context.backgroundTasks.startTask("verify_history", async () => {
    await runRequestedVerification(context, property.id);
  });

  let verification: Verification;
  do {
    await sleep(RESULT_POLL_INTERVAL_MS);
    verification = await getVerification(context.database, property);
  } while (verification.isRunning && performance.now() < deadline);
  return verification.isRunning ? { ...verification, ...NO_RESULT } : verification;
}
