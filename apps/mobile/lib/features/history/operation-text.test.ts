import { TEST_OPERATION } from "@/testing/hotel-fixtures";
import { formatOperationSubtitle } from "./operation-text";

const DONE_UNLOCK = { ...TEST_OPERATION, result: "done", error: null };

it.each([
  [{ params: { reason: "guest_locked_out" } }, "Maya Chen · guest locked out"],
  [{ result: "failed", error: "gateway_offline" }, "Maya Chen · the gateway was offline"],
  [{ action: "keycode_add", kind: "keycode", params: { cause: "issue" } }, "Maya Chen · for Elena Rossi"],
  [
    { action: "keycode_remove", kind: "keycode", params: { cause: "check_out" } },
    "Maya Chen · for Elena Rossi · check-out",
  ],
  [{ action: "wrong_code", kind: "door_event", actorType: "system", error: "refused" }, "Keypad"],
  [
    { action: "gateway_online", kind: "outage", actorType: "system", params: { outageDurationMs: 2_520_000 } },
    "System · offline for 42 min",
  ],
])("subtitles %j as %s", (overrides, expectedSubtitle) => {
  expect(formatOperationSubtitle({ ...DONE_UNLOCK, ...overrides })).toBe(expectedSubtitle);
});

it.each([
  ["10:24:04", "Maya Chen · for Elena Rossi"],
  ["10:24:25", "Maya Chen · for Elena Rossi · confirmed 23 s later"],
])("subtitles a keycode removal sent at 10:24:02 and finished at %s as %s", (finishTime, expectedSubtitle) => {
  const times = { at: "2027-06-11T10:24:02+02:00", finishedAt: `2027-06-11T${finishTime}+02:00` };
  const operation = { ...DONE_UNLOCK, ...times, action: "keycode_remove", kind: "keycode" };

  expect(formatOperationSubtitle(operation)).toBe(expectedSubtitle);
});
