import { listToggleActions } from "./toggle-actions";

it.each([
  ["lock", { isLocked: true }, ["unlock"]],
  ["lock", { isLocked: false }, ["lock"]],
  ["lock", { isLocked: true, isJammed: true }, ["unlock", "lock"]],
  ["lock", {}, ["unlock", "lock"]],
  ["light", { isOn: true }, ["turn_off"]],
  ["light", { isOn: false }, ["turn_on"]],
  ["socket", {}, ["turn_on", "turn_off"]],
])("lists for a %s with state %j the actions %j", (type, state, expectedActions) => {
  expect(listToggleActions({ type, state })).toEqual(expectedActions);
});
