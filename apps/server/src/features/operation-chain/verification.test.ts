import {
  createTestMember,
  createTestProperty,
  insertTestOperations,
  tamperWithHistory,
  verifyTestHistory,
} from "@innlatch/dev/testing";
import { it as baseTest } from "@innlatch/dev/testing/api-test";
import { range } from "es-toolkit";
import { describe, expect } from "vitest";
import { createSystemActor } from "../auth/actor";
import { finishOperations, recordOperation } from "../operations/record-operation";
import { CHAIN_BATCH_SIZE, lockChain } from "./chain-repository";
import { signPropertyOperations } from "./chain-signing";
import { getLastScheduledTime, NIGHTLY_VERIFICATION_JOB } from "./verification-runner";

/** A new property's history has two operations, property_create and gateway_pair. */
const it = baseTest.extend("owner", ({ backend }) => createTestProperty(backend));

async function listSignedIds({ backend, property }) {
  const { rows } = await backend.context.pool.query(
    "SELECT operation_id FROM chain_entries WHERE property_id = $1 ORDER BY sequence",
    [property.id],
  );
  return rows.map((row) => row.operation_id);
}

async function fetchLatestVerification({ client }) {
  return (await client.get("/operations/verifications/latest")).data;
}

describe("signing", () => {
  it("signs an operation that commits after one with a higher id", async ({ backend, owner }) => {
    const idsInCommitOrder = await backend.context.database.transaction().execute(async (transaction) => {
      const lowerId = await recordOperation(transaction, createSystemActor(owner.property.id), { action: "jam" });
      const [higherId] = await insertTestOperations(owner, [{ action: "jam" }]);
      await expect.poll(() => listSignedIds(owner)).toContain(higherId);
      return [higherId, lowerId];
    });

    await expect.poll(async () => (await listSignedIds(owner)).slice(2)).toEqual(idsInCommitOrder);
    expect(await verifyTestHistory(owner)).toMatchObject({ isValid: true, checkedCount: 4 });
  });

  it("signs a pending operation only when it finishes", async ({ backend, owner }) => {
    const [pendingId, laterId] = await insertTestOperations(owner, [
      { action: "keycode_add", isPending: true },
      { action: "jam" },
    ]);
    await verifyTestHistory(owner);

    await backend.context.database
      .transaction()
      .execute((transaction) => finishOperations(transaction, owner.property.id, [pendingId], null));

    await expect.poll(async () => (await listSignedIds(owner)).slice(2)).toEqual([laterId, pendingId]);
    expect(await verifyTestHistory(owner)).toMatchObject({ isValid: true, checkedCount: 4 });
  });

  it("signs each operation once when signers run concurrently", async ({ backend, owner }) => {
    await insertTestOperations(
      owner,
      range(2 * CHAIN_BATCH_SIZE).map(() => ({ action: "jam" })),
    );

    await Promise.all(range(3).map(() => signPropertyOperations(backend.context, owner.property.id)));

    expect(await verifyTestHistory(owner)).toMatchObject({ isValid: true, checkedCount: 2 * CHAIN_BATCH_SIZE + 2 });
  });
});

describe("POST /operations/verifications", () => {
  it("first signs every finished operation, also one that is not queued", async ({ owner }) => {
    await insertTestOperations(owner, [{ action: "jam" }]);
    await tamperWithHistory(
      owner,
      `INSERT INTO operations (property_id, actor_type, action, result)
       VALUES ('${owner.property.id}', 'system', 'jam', 'done')`,
    );

    const response = await owner.client.post("/operations/verifications");

    expect(response).toMatchObject({
      status: 201,
      data: { isValid: true, firstInvalidOperationId: null, checkedCount: 4 },
    });
  });

  it("returns 202 without the previous result while the run continues", async ({ backend, owner }) => {
    await verifyTestHistory(owner);

    const response = await backend.context.database.transaction().execute(async (transaction) => {
      await lockChain(transaction, owner.property.id);
      return owner.client.post("/operations/verifications");
    });

    expect(response).toMatchObject({ status: 202, data: { isRunning: true, isValid: null } });
    await expect.poll(() => fetchLatestVerification(owner)).toMatchObject({ isRunning: false, isValid: true });
  });

  it("returns 403 to staff", async ({ owner }) => {
    const staff = await createTestMember(owner);

    const response = await staff.client.post("/operations/verifications");

    expect(response.status).toBe(403);
  });
});

describe("GET /operations/verifications/latest", () => {
  it("returns the result to staff", async ({ owner }) => {
    const staff = await createTestMember(owner);
    await verifyTestHistory(owner);

    expect(await fetchLatestVerification(staff)).toMatchObject({ isValid: true });
  });
});

describe("scheduled verification", () => {
  it("verifies only the properties that were not verified since the last night", async ({ backend, owner }) => {
    const newProperty = await createTestProperty(backend);
    const setAge = ({ property }, age) =>
      backend.context.pool.query("UPDATE properties SET created_at = now() - $1::interval WHERE id = $2", [
        age,
        property.id,
      ]);
    await setAge(owner, "2 days");
    await setAge(newProperty, "-1 minute");

    await NIGHTLY_VERIFICATION_JOB.run(backend.context);

    await expect.poll(() => fetchLatestVerification(owner)).toMatchObject({ isValid: true });
    expect(await fetchLatestVerification(newProperty)).toMatchObject({ isValid: null, isRunning: false });
  });

  it("restarts a run whose lease has expired", async ({ backend, owner }) => {
    await backend.context.pool.query(
      "INSERT INTO chain_verifications (property_id, requested_at, lease_expires_at) VALUES ($1, now(), now())",
      [owner.property.id],
    );

    await expect.poll(() => fetchLatestVerification(owner)).toMatchObject({ isValid: true, isRunning: false });
  });

  it.for([
    ["2027-06-11T02:59+09:00", "2027-06-10T03:00+09:00"],
    ["2027-06-11T03:00+09:00", "2027-06-11T03:00+09:00"],
  ])("is due at %s in Tokyo for a result older than %s", ([now, expectedTime]) => {
    expect(getLastScheduledTime(new Date(now), "Asia/Tokyo")).toEqual(new Date(expectedTime));
  });
});
