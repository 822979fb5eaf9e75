import { expect, it } from "vitest";
import { formatOperationActor, formatOperationError, formatOperationReason } from "./operation-labels";
import { formatOperationTitle, formatOperationTitleWithoutDevice } from "./operation-titles";
import { operationActionSchema } from "./operations";

function createOperation(overrides) {
  return {
    action: "unlock",
    params: {},
    result: "done",
    error: null,
    actorType: "member",
    actorName: "Maya Chen",
    deviceName: "Door",
    spaceName: "203",
    spaceKind: "room",
    guestName: "Elena Rossi",
    keycodeLast2: "07",
    memberName: "Daniel Reyes",
    ...overrides,
  };
}

it.each(operationActionSchema.options)("formats %s without a raw identifier or extra whitespace", (action) => {
  const operations = ["done", "failed"].map((result) => createOperation({ action, result }));

  const titles = [...operations.map(formatOperationTitle), ...operations.map(formatOperationTitleWithoutDevice)];

  expect(titles.filter((title) => /^[^A-Z]|_|null|undefined| {2}| $/.test(title))).toEqual([]);
});

it.each([
  [{ action: "unlock" }, "Room 203 unlocked"],
  [{ action: "unlock", result: "failed" }, "Unlock Room 203"],
  [{ action: "unlock", deviceName: "Balcony door" }, "Room 203 balcony door unlocked"],
  [{ action: "keycode_remove", result: "pending" }, "Remove ••••07 from Room 203"],
  [{ action: "keypad_entry" }, "Room 203 opened with ••••07"],
  [{ action: "keypad_entry", actorType: "system" }, "Room 203 opened with a code set on the lock"],
  [{ action: "turn_on", result: "failed", deviceName: null }, "Turn on a device"],
  [{ action: "stay_change", params: { previousSpaceId: "1" } }, "Elena Rossi moved to Room 203"],
  [{ action: "stay_change", params: { changedFields: ["checkOutAt"] } }, "Elena Rossi's dates changed"],
  [{ action: "added_by_a_newer_server" }, "Other activity"],
])("formats %j as %s", (overrides, expectedTitle) => {
  expect(formatOperationTitle(createOperation(overrides))).toBe(expectedTitle);
});

it.each([
  [{ action: "keypad_entry" }, "Opened with ••••07"],
  [{ action: "keycode_add" }, "Added ••••07"],
  [{ action: "set_temperature", params: { temperatureC: 22 } }, "Temperature set to 22 °C"],
  [{ action: "set_temperature" }, "Temperature set"],
  [{ action: "set_temperature", result: "failed" }, "Set temperature"],
])("formats %j without the device as %s", (overrides, expectedTitle) => {
  expect(formatOperationTitleWithoutDevice(createOperation(overrides))).toBe(expectedTitle);
});

it.each([
  ["access_link_reset", "Guest link reset"],
  ["check_in", "A guest checked in"],
  ["keycode_issue", "Issued a keycode"],
  ["member_invite", "Someone invited to the staff"],
  ["member_join", "Someone joined the staff"],
  ["space_create", "Room or area added"],
])("formats %s without names, for the CSV export, as %s", (action, expectedTitle) => {
  const names = { deviceName: null, spaceName: null, guestName: null, memberName: null, keycodeLast2: null };

  expect(formatOperationTitleWithoutDevice(createOperation({ action, ...names }))).toBe(expectedTitle);
});

it.each([
  [{ action: "keypad_entry" }, "Elena Rossi's keycode"],
  [{ action: "check_in", params: { cause: "keypad_entry" } }, "Elena Rossi's keycode"],
  [{ action: "turn_on" }, "Elena Rossi's guest page"],
])("attributes the guest operation %j to %s", (overrides, expectedActor) => {
  const operation = createOperation({ actorType: "guest", actorName: "Elena Rossi", ...overrides });

  expect(formatOperationActor(operation)).toBe(expectedActor);
});

it("returns both the reason and the cause of a late unlock", () => {
  const operation = createOperation({ params: { reason: "emergency", cause: "late_result" } });

  expect(formatOperationReason(operation)).toBe("emergency, happened after the timeout");
});

it("does not format a jam as a refusal", () => {
  expect(formatOperationError(createOperation({ action: "jam", error: "refused" }))).toBe("the bolt couldn't move");
});
