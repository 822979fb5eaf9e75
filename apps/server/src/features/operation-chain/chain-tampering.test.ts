import { createTestProperty, insertTestOperations, tamperWithHistory, verifyTestHistory } from "@innlatch/dev/testing";
import { it as baseTest } from "@innlatch/dev/testing/api-test";
import { range } from "es-toolkit";
import { expect } from "vitest";
import { CHAIN_BATCH_SIZE } from "./chain-repository";
import { signPropertyOperations } from "./chain-signing";

async function insertSignedOperations(owner, count) {
  const ids = await insertTestOperations(
    owner,
    range(count).map(() => ({ action: "unlock" })),
  );
  await signPropertyOperations(owner.backend.context, owner.property.id);
  return ids;
}

/** A property whose three newest operations, `ids`, are signed but were never verified. */
const it = baseTest.extend("history", async ({ backend }) => {
  const owner = await createTestProperty(backend);
  return { ...owner, ids: await insertSignedOperations(owner, 3) };
});

function removeWithEntry(history, id) {
  return tamperWithHistory(
    history,
    `DELETE FROM operations WHERE id = ${id}; DELETE FROM chain_entries WHERE operation_id = ${id}`,
  );
}

it.for([
  "action = 'lock'",
  "at = at + interval '1 millisecond'",
  "actor_type = 'guest'",
  "actor_id = gen_random_uuid()",
  "device_id = gen_random_uuid()",
  "space_id = gen_random_uuid()",
  "stay_id = gen_random_uuid()",
  "keycode_id = gen_random_uuid()",
  "property_id = gen_random_uuid()",
  `params = '{"reason": "emergency"}'`,
  "result = 'pending'",
  "error = 'timeout'",
  "finished_at = now()",
])("names an operation altered with %s", async (assignment, { history }) => {
  await tamperWithHistory(history, `UPDATE operations SET ${assignment} WHERE id = ${history.ids[1]}`);

  expect(await verifyTestHistory(history)).toMatchObject({
    isValid: false,
    violation: "altered",
    firstInvalidOperationId: history.ids[1],
    invalidCount: 1,
  });
});

it.for([
  ["an earlier", 1],
  ["the newest", 2],
])("names %s operation that was removed", async ([, index], { history }) => {
  await tamperWithHistory(history, `DELETE FROM operations WHERE id = ${history.ids[index]}`);

  expect(await verifyTestHistory(history)).toMatchObject({
    isValid: false,
    violation: "removed",
    firstInvalidOperationId: history.ids[index],
    precedingOperationId: history.ids[index - 1],
  });
});

it.for([
  ["an earlier", 1],
  ["the newest", 2],
])("names %s operation that was removed together with its entry", async ([, index], { history }) => {
  await removeWithEntry(history, history.ids[index]);

  expect(await verifyTestHistory(history)).toMatchObject({
    violation: "removed",
    firstInvalidOperationId: history.ids[index],
    invalidCount: 1,
  });
});

it.for([
  ["deleted", "DELETE FROM chain_heads"],
  [
    "rewound",
    `UPDATE chain_heads SET (sequence, operation_id, signature) = (
      SELECT sequence, operation_id, signature FROM chain_entries
      WHERE property_id = chain_heads.property_id ORDER BY sequence DESC LIMIT 1)`,
  ],
])("detects a removed end whose head was %s, also after more signing", async ([, statement], { history }) => {
  await removeWithEntry(history, history.ids[2]);
  await tamperWithHistory(history, `${statement} WHERE property_id = '${history.property.id}'`);

  const firstResult = await verifyTestHistory(history);
  await insertSignedOperations(history, 2);
  const secondResult = await verifyTestHistory(history);

  expect([firstResult.violation, secondResult.violation]).toEqual(["removed", "removed"]);
});

it.for(["UPDATE operations SET action = 'lock'", "DELETE FROM operations"])(
  "detects %s after the whole verified chain was deleted",
  async (statement, { history }) => {
    await verifyTestHistory(history);
    await tamperWithHistory(
      history,
      `DELETE FROM chain_entries WHERE property_id = '${history.property.id}';
       DELETE FROM chain_heads WHERE property_id = '${history.property.id}';
       ${statement} WHERE id = ${history.ids[0]}`,
    );

    expect(await verifyTestHistory(history)).toMatchObject({ isValid: false });
  },
);

it("counts consecutive removed operations and names the last", async ({ history }) => {
  await removeWithEntry(history, history.ids[0]);
  await removeWithEntry(history, history.ids[1]);

  expect(await verifyTestHistory(history)).toMatchObject({
    violation: "removed",
    firstInvalidOperationId: history.ids[1],
    invalidCount: 2,
  });
});

it("keeps counting after the first violation, across batches", async ({ history }) => {
  const laterIds = await insertSignedOperations(history, 2 * CHAIN_BATCH_SIZE);
  await removeWithEntry(history, history.ids[0]);
  await tamperWithHistory(history, `UPDATE operations SET action = 'lock' WHERE id = ${laterIds.at(-1)}`);

  expect(await verifyTestHistory(history)).toMatchObject({ firstInvalidOperationId: history.ids[0], invalidCount: 2 });
});

it("passes again once the altered operation is restored", async ({ history }) => {
  await tamperWithHistory(history, `UPDATE operations SET action = 'lock' WHERE id = ${history.ids[1]}`);
  await verifyTestHistory(history);

  await tamperWithHistory(history, `UPDATE operations SET action = 'unlock' WHERE id = ${history.ids[1]}`);

  expect(await verifyTestHistory(history)).toMatchObject({ isValid: true, firstInvalidOperationId: null });
});

it("leaves another property's chain valid", async ({ backend, history }) => {
  const otherProperty = await createTestProperty(backend);

  await removeWithEntry(history, history.ids[1]);

  expect(await verifyTestHistory(otherProperty)).toMatchObject({ isValid: true });
});

it("refuses to delete a chain entry", async ({ history }) => {
  await expect(history.backend.context.pool.query("DELETE FROM chain_entries")).rejects.toThrow("append-only");
});
