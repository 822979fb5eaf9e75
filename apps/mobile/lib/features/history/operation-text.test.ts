import { getOperationNote, listOperationFacts } from "./operation-facts";
import { formatOperationSubtitle } from "./operation-text";

const NOW = "2027-06-11T09:41:00.000+02:00";

function createOperation(overrides) {
  return {
    action: "unlock",
    kind: "command",
    params: {},
    result: "done",
    error: null,
    at: "2027-06-11T09:40:05.000+02:00",
    finishedAt: null,
    actorType: "member",
    actorName: "Maya Chen",
    guestName: "Elena Rossi",
    previousSpaceName: null,
    ...overrides,
  };
}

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
  expect(formatOperationSubtitle(createOperation(overrides))).toBe(expectedSubtitle);
});

it("lists both times and the duration of a finished command", () => {
  const operation = createOperation({ finishedAt: "2027-06-11T09:40:06.500+02:00" });

  expect(listOperationFacts(operation, NOW)).toEqual([
    { label: "By", value: "Maya Chen" },
    { label: "Sent", value: "Today, 09:40:05" },
    { label: "Finished", value: "Today, 09:40:06" },
    { label: "Took", value: "1.5 s" },
  ]);
});

it("never shows the identifier of a changed field", () => {
  const operation = createOperation({ params: { changedFields: ["guestPhone", "newField"] } });

  expect(listOperationFacts(operation, NOW)).toContainEqual({ label: "Changed", value: "Phone, other details" });
});

it("notes that a keycode added in advance opens nothing until it is valid", () => {
  const operation = createOperation({ action: "keycode_add", params: { startsAt: "2027-06-11T15:00:00.000+02:00" } });

  expect(getOperationNote(operation)).toContain("before Fri 11 June, 15:00");
});
