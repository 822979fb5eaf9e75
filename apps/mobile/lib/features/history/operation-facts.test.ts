import { TEST_OPERATION } from "@/testing/hotel-fixtures";
import { getOperationNote, listOperationFacts } from "./operation-facts";

const NOW = "2027-06-11T09:41:00.000+02:00";

function createOperation(overrides) {
  return { ...TEST_OPERATION, at: "2027-06-11T09:40:05.000+02:00", finishedAt: null, ...overrides };
}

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

it("notes that a keycode may have worked during a delayed removal", () => {
  const operation = createOperation({ action: "keycode_remove", kind: "keycode", result: "done", finishedAt: NOW });

  expect(getOperationNote(operation)).toContain("may still have opened this door");
});
