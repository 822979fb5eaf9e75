import { sql, type Selectable } from "kysely";
import type { Database } from "../../database/database";
import type { ChainVerifications } from "../../database/generated-schema";
import type { ChainCheckpoint, ChainFindings } from "./chain-checker";

export type VerificationRow = Selectable<ChainVerifications>;

const LEASE_EXPIRY = sql<Date>`now() + interval '30 seconds'`;

export function findVerificationRow(database: Database, propertyId: string): Promise<VerificationRow | undefined> {
  return database.selectFrom("chainVerifications").selectAll().where("propertyId", "=", propertyId).executeTakeFirst();
}

/** Changes nothing when a run is already requested or in progress. */
export async function requestVerification(database: Database, propertyId: string): Promise<void> {
  await sql`
    INSERT INTO chain_verifications (property_id, requested_at) VALUES (${propertyId}, now())
    ON CONFLICT (property_id) DO UPDATE SET requested_at = now() WHERE chain_verifications.requested_at IS NULL
  `.execute(database);
}

/** For a property that was never verified, `lastVerifiedAt` is its creation time. */
export function listVerificationTimes(
  database: Database,
): Promise<{ propertyId: string; timeZone: string; lastVerifiedAt: Date }[]> {
  return database
    .selectFrom("properties")
    .leftJoin("chainVerifications", "chainVerifications.propertyId", "properties.id")
    .select(["id as propertyId", "timeZone", sql<Date>`coalesce(verified_at, created_at)`.as("lastVerifiedAt")])
    .where("deletedAt", "is", null)
    .execute();
}

/** Leases the oldest requested run that no process holds: that of `propertyId` if given, or else any property's. */
export function claimVerification(database: Database, propertyId?: string): Promise<VerificationRow | undefined> {
  const claimablePropertyId = database
    .selectFrom("chainVerifications")
    .select("propertyId")
    .where((expressionBuilder) => expressionBuilder.and({ propertyId }))
    .where("requestedAt", "is not", null)
    .where(sql<boolean>`(lease_expires_at IS NULL OR lease_expires_at < now())`)
    .orderBy("requestedAt")
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable("chainVerifications")
    .set({ leaseExpiresAt: LEASE_EXPIRY, progress: 0 })
    .where("propertyId", "=", claimablePropertyId)
    .returningAll()
    .executeTakeFirst();
}

export async function renewVerificationLease(database: Database, propertyId: string, progress: number): Promise<void> {
  await database
    .updateTable("chainVerifications")
    .set({ leaseExpiresAt: LEASE_EXPIRY, progress })
    .where("propertyId", "=", propertyId)
    .where("leaseExpiresAt", "is not", null)
    .execute();
}

export async function saveVerificationResult(
  database: Database,
  propertyId: string,
  findings: ChainFindings,
  checkpoint: ChainCheckpoint,
): Promise<void> {
  await database
    .updateTable("chainVerifications")
    .set({ ...findings, verifiedAt: new Date(), requestedAt: null, leaseExpiresAt: null, progress: 0 })
    .set({ checkpointSequence: checkpoint.sequence, checkpointSignature: checkpoint.signature })
    .where("propertyId", "=", propertyId)
    .execute();
}
