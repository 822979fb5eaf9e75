import { operationActionSchema } from "@innlatch/contracts";
import {
  createInstalledKeycode,
  createTestKeycode,
  createTestProperty,
  createTestStay,
  fetchCsvRecords,
  fetchOperations,
  insertTestOperations,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { expect } from "vitest";

/** Writes `name` directly, because the API would normalize its line breaks. Returns a record that shows it everywhere. */
async function exportWithName(hotel, name) {
  const { pool } = hotel.backend.context;
  const stay = await createTestStay(hotel);
  for (const assignment of ["members SET name", "spaces SET name", "devices SET name", "stays SET guest_name"]) {
    await pool.query(`UPDATE ${assignment} = $1 WHERE property_id = $2`, [name, hotel.property.id]);
  }
  await insertTestOperations(
    hotel,
    [
      {
        action: "unlock",
        deviceId: hotel.lock.id,
        spaceId: hotel.room.id,
        stayId: stay.id,
        params: { memberId: hotel.admin.id },
      },
    ],
    { type: "member", id: hotel.admin.id },
  );
  const [record] = await fetchCsvRecords(hotel);
  return new Set(["User", "Room or area", "Device", "Guest", "Detail"].map((header) => record[header]));
}

it("exports the changed fields of an edit, each phrase once", async ({ hotel }) => {
  const changedFields = ["frontDeskPhone", "guestMinTemperatureC", "guestMaxTemperatureC"];
  await insertTestOperations(hotel, [{ action: "property_update", params: { changedFields } }]);

  const [record] = await fetchCsvRecords(hotel);

  expect(record.Detail).toBe("front desk phone, guests' temperature range");
});

it("exports a failed unlock with its actor, reason and error", async ({ hotel }) => {
  const operation = {
    action: "unlock",
    deviceId: hotel.lock.id,
    spaceId: hotel.room.id,
    params: { reason: "guest_locked_out" },
    error: "timeout",
  };
  const [id] = await insertTestOperations(hotel, [operation], { type: "member", id: hotel.admin.id });

  const [record] = await fetchCsvRecords(hotel);

  expect(record).toMatchObject({
    Event: "Unlock",
    User: "Maya Chen",
    "Room or area": "Room 101",
    Device: "Door",
    Reason: "guest locked out",
    Result: "failed",
    "Cause of failure": "no answer in 10 seconds",
    Record: id,
  });
});

it("exports the credential of a keypad entry", async ({ hotel }) => {
  const stay = await createTestStay(hotel);
  const keycode = await createTestKeycode(hotel, stay);
  await insertTestOperations(hotel, [{ action: "keypad_entry", stayId: stay.id, keycodeId: keycode.id }], {
    type: "guest",
    id: stay.id,
  });

  const records = await fetchCsvRecords(hotel);

  expect(records).toContainEqual(
    expect.objectContaining({
      Event: "Opened with a keycode",
      User: "Elena Rossi's keycode",
      Keycode: `••••${keycode.last2}`,
    }),
  );
});

it("exports the validity window of an issued keycode", async ({ hotel }) => {
  const keycode = await createTestKeycode(hotel, await createTestStay(hotel));

  const records = await fetchCsvRecords(hotel);

  expect(records).toContainEqual(
    expect.objectContaining({ Action: "keycode_issue", From: keycode.validFrom, Until: keycode.validTo }),
  );
});

it("exports the time at which a pending operation finished", async ({ hotel }) => {
  await createInstalledKeycode(hotel, await createTestStay(hotel));
  const [{ id, finishedAt }] = await fetchOperations(hotel, { action: "keycode_add" });

  const records = await fetchCsvRecords(hotel);

  expect(records).toContainEqual(expect.objectContaining({ Record: id, Finished: finishedAt }));
});

it("has an event and a user for every action", async ({ hotel }) => {
  await insertTestOperations(
    hotel,
    operationActionSchema.options.map((action) => ({ action })),
  );

  const records = await fetchCsvRecords(hotel, { actorType: "system" });

  expect(records.filter((record) => record.Event && record.User)).toHaveLength(operationActionSchema.options.length);
});

it.for([
  ["Europe/Warsaw", "2025-10-26T01:00Z"],
  ["America/St_Johns", "2025-03-09T05:30Z"],
  ["Asia/Tokyo", "2025-03-09T05:30Z"],
])("writes the same times as the API in %s around %s", async ([timeZone, instant], { backend }) => {
  const owner = await createTestProperty(backend, { timeZone });
  await insertTestOperations(
    owner,
    [-1, 0].map((offsetMs) => ({ action: "jam", at: new Date(Date.parse(instant) + offsetMs) })),
  );
  const operations = await fetchOperations(owner);

  const records = await fetchCsvRecords(owner);

  expect(records.map((record) => record.Time)).toEqual(operations.map((operation) => operation.at));
});

it.for([
  "Tomasz Wójcik 王 🙂",
  "Rossi, Elena",
  'Elena "Lena" Rossi',
  "Two\nlines",
  "Two\r\nlines",
  "Rossi;=1+1",
  "Save %s \\",
])("keeps the name %j in one cell", async (name, { hotel }) => {
  expect(await exportWithName(hotel, name)).toEqual(new Set([name]));
});

it.for(["=A1", "+A1", "-A1", "@SUM(A1)", "＝A1"])("keeps the name %s as text", async (name, { hotel }) => {
  expect(await exportWithName(hotel, name)).toEqual(new Set([`'${name}`]));
});
