import { summarizeVerification } from "./verification-text";

const NOW = "2027-06-11T09:41:00.000+02:00";
const VALID_RESULT = {
  verifiedAt: "2027-06-11T03:00:04.000+02:00",
  violation: null,
  checkedCount: 12_480,
  invalidCount: 0,
};

it.each([
  [{}, "success", "History verified today at 03:00"],
  [{ verifiedAt: null }, "neutral", "History not verified yet"],
  [{ verifiedAt: "2027-06-07T03:00:04.000+02:00" }, "warning", "History last verified on Mon 7 June at 03:00"],
  [{ violation: "removed", invalidCount: 1 }, "danger", "Verification failed: a record was removed"],
  [{ violation: "removed", invalidCount: 3 }, "danger", "Verification failed: 3 records were altered or removed"],
])("summarizes %j as %s: %s", (overrides, tone, message) => {
  expect(summarizeVerification({ ...VALID_RESULT, ...overrides }, NOW)).toMatchObject({ tone, message });
});
