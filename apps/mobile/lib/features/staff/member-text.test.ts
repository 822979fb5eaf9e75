import { summarizeStaff } from "./member-text";

const ACTIVE = { active: true, invitation: null };
const DEACTIVATED = { active: false, invitation: null };
const INVITED = { active: true, invitation: { status: "sent" } };
const FAILED = { active: true, invitation: { status: "failed" } };

it.each([
  ["1 active", [ACTIVE, DEACTIVATED], 0, false],
  ["2 active · 1 invited", [ACTIVE, ACTIVE, INVITED], 0, false],
  ["1 active · 2 deletion requests", [ACTIVE, INVITED], 2, true],
  ["1 active · 1 invitation not sent", [ACTIVE, INVITED, FAILED], 2, true],
])("summarizes the staff as %j", (text, members, deletionRequestCount, needsAttention) => {
  expect(summarizeStaff(members, deletionRequestCount)).toEqual({ text, needsAttention });
});
