import type { Grant, Stay } from "@innlatch/contracts";
import { formatRoomName } from "@innlatch/domain";
import type { KeycodeEffect } from "./stay-changes";
import { hasActiveKeycode } from "./stay-state";

export interface ChangeConfirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive: boolean;
}

interface ChangeConsequences {
  stay: Stay;
  /** Set when the room changes. */
  newRoomName: string | undefined;
  keycodeEffects: readonly KeycodeEffect[];
  grants: readonly Pick<Grant, "spaceKind" | "grantAllowed">[];
}

function listMoveWarnings({ stay, grants }: ChangeConsequences): string[] {
  const roomName = formatRoomName(stay.roomName);
  const isInHouse = stay.status === "in_house";
  const warnings: string[] = [];
  if (isInHouse && hasActiveKeycode(stay)) {
    warnings.push(`The guest's code stops opening ${roomName}, so let them collect their things first.`);
  }
  if (isInHouse || hasActiveKeycode(stay)) {
    warnings.push("No message is sent: tell the guest the new room yourself.");
  }
  if (grants.some(({ spaceKind, grantAllowed }) => spaceKind === "room" && grantAllowed === false)) {
    warnings.push(`Access that you switched off in ${roomName} will be on in the new room.`);
  }
  return warnings;
}

/** The question to ask before a save that revokes a keycode or moves a guest who knows their room. Otherwise null. */
export function getChangeConfirmation(consequences: ChangeConsequences): ChangeConfirmation | null {
  const { newRoomName, keycodeEffects } = consequences;
  const revocationWarnings = keycodeEffects.filter((effect) => effect.isRevocation).map((effect) => effect.message);
  const moveWarnings = newRoomName === undefined ? [] : listMoveWarnings(consequences);
  const message = [...revocationWarnings, ...moveWarnings].join(" ");

  if (revocationWarnings.length > 0) {
    return { title: "Save and revoke?", message, confirmLabel: "Save and revoke", isDestructive: true };
  }
  if (newRoomName !== undefined && moveWarnings.length > 0) {
    return {
      title: `Move to ${formatRoomName(newRoomName)}?`,
      message,
      confirmLabel: "Save and move",
      isDestructive: false,
    };
  }
  return null;
}
