import { NIGHTLY_VERIFICATION_HOUR } from "@innlatch/contracts";
import { z } from "zod";
import { publishEntityChange } from "../../events/property-events";
import type { Job } from "../../jobs/job";
import { startPeriodicTask } from "../../jobs/periodic-task";
import type { ServerContext } from "../../server-context";
import { toHotelTime } from "../../time/hotel-time";
import { ChainChecker } from "./chain-checker";
import { CHAIN_BATCH_SIZE, enqueueMissedOperations, listChainEntries } from "./chain-repository";
import { ChainSigner } from "./chain-signature";
import { lockChainEnd, signPropertyOperations } from "./chain-signing";
import {
  claimVerification,
  listVerificationTimes,
  renewVerificationLease,
  requestVerification,
  saveVerificationResult,
  type VerificationRow,
} from "./verification-repository";

const LEASE_RENEWAL_INTERVAL_MS = 1000;
/** One run of the periodic task starts no further verification after this long, so that a shutdown can proceed. */
const MAX_CLAIM_DURATION_MS = 5000;

async function verifyChain(
  context: ServerContext,
  { propertyId, checkpointSequence, checkpointSignature }: VerificationRow,
  onProgress: (progress: number) => void,
): Promise<void> {
  const { database, settings, logger } = context;
  const missedCount = await enqueueMissedOperations(database, propertyId);
  await signPropertyOperations(context, propertyId);

  const signer = new ChainSigner(settings.secrets.history, propertyId);
  const chainEnd = await database.transaction().execute((transaction) => lockChainEnd(transaction, signer, propertyId));
  const checkpoint = { sequence: checkpointSequence, signature: checkpointSignature };
  const checker = new ChainChecker(signer, checkpoint);
  const lastSequence = chainEnd.sequence;
  for (let afterSequence = 0; afterSequence < lastSequence; afterSequence += CHAIN_BATCH_SIZE) {
    onProgress(afterSequence / lastSequence);
    for (const entry of await listChainEntries(database, propertyId, { afterSequence, lastSequence })) {
      checker.checkEntry(entry);
    }
  }
  const findings = checker.finishCheck(chainEnd);

  // The log is a copy of the result that someone with access to the database alone cannot change.
  const isValid = findings.violation === null;
  const lastSignature = chainEnd.signature.toString("hex");
  logger[isValid ? "info" : "warn"](
    { propertyId, isValid, ...findings, missedCount, lastSequence, lastSignature },
    "History verification finished",
  );
  await saveVerificationResult(database, propertyId, findings, isValid ? chainEnd : checkpoint);
  await publishEntityChange(database, propertyId, ["verifications"]);
}

/** Claims and runs one requested verification. Returns false when there is none to claim. */
export async function runRequestedVerification(context: ServerContext, propertyId?: string): Promise<boolean> {
  const verification = await claimVerification(context.database, propertyId);
  if (verification === undefined) {
    return false;
  }
  let progress = 0;
  const stopLeaseRenewal = startPeriodicTask(context, {
    name: "renew_verification_lease",
    intervalMs: LEASE_RENEWAL_INTERVAL_MS,
    run: ({ database }) => renewVerificationLease(database, verification.propertyId, progress),
  });
  try {
    await verifyChain(context, verification, (latestProgress) => {
      progress = latestProgress;
    });
  } finally {
    stopLeaseRenewal();
  }
  return true;
}

/** Runs the nightly verifications, and restarts any whose process died. */
export async function runRequestedVerifications(context: ServerContext): Promise<void> {
  const deadline = performance.now() + MAX_CLAIM_DURATION_MS;
  let hasClaimed = true;
  while (hasClaimed && performance.now() < deadline) {
    hasClaimed = await runRequestedVerification(context);
  }
}

/** The latest NIGHTLY_VERIFICATION_HOUR in `timeZone` that is not after `now`. */
export function getLastScheduledTime(now: Date, timeZone: string): Date {
  const hotelNow = toHotelTime(now, timeZone);
  const day = hotelNow.hour < NIGHTLY_VERIFICATION_HOUR ? hotelNow.minus({ days: 1 }) : hotelNow;
  return day.startOf("day").set({ hour: NIGHTLY_VERIFICATION_HOUR }).toJSDate();
}

/** Runs hourly, because properties are in different time zones. A missed night is made up at the next run. */
export const NIGHTLY_VERIFICATION_JOB: Job = {
  name: "request_nightly_verifications",
  payloadSchema: z.unknown(),
  maxAttempts: 3,
  schedule: "0 * * * *",
  async run({ database }) {
    const now = new Date();
    for (const { propertyId, timeZone, lastVerifiedAt } of await listVerificationTimes(database)) {
      if (lastVerifiedAt < getLastScheduledTime(now, timeZone)) {
        await requestVerification(database, propertyId);
      }
    }
  },
};
