import type { CommandBody, Device } from "@innlatch/contracts";

type ToggleAction = Exclude<CommandBody["action"], "set_temperature">;

/** The action that reverses the state of a lock or a switch, or both actions when that state is unknown. */
export function listToggleActions({ type, state }: Pick<Device, "type" | "state">): ToggleAction[] {
  // The bolt's position is unknown after a jam.
  if (type === "lock" && (state.isJammed || state.isLocked === undefined)) {
    return ["unlock", "lock"];
  }
  if (type === "lock") {
    return [state.isLocked ? "unlock" : "lock"];
  }
  if (state.isOn === undefined) {
    return ["turn_on", "turn_off"];
  }
  return [state.isOn ? "turn_off" : "turn_on"];
}
