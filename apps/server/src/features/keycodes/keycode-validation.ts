import type { IssueKeycodeBody } from "@innlatch/contracts";
import { MAX_ACTIVE_KEYCODES_PER_STAY, MINUTE_MS, type MessageChannel } from "@innlatch/domain";
import type { Database } from "../../database/database";
import { ConflictError, NotFoundError, ValidationError } from "../../http/errors";
import { addMilliseconds } from "../../time/date-arithmetic";
import { formatDisplayTime, parseInstant } from "../../time/hotel-time";
import type { PropertyRow } from "../properties/property-repository";
import { listSpaceRowsById } from "../spaces/space-repository";
import type { StayRow } from "../stays/stay-repository";
import { listActiveKeycodeRows } from "./keycode-repository";

export interface ValidityWindow {
  validFrom: Date;
  validTo: Date;
}

/** Defaults to the stay's own window. */
export function parseValidityWindow(
  { timeZone, earlyWindowMinutes }: PropertyRow,
  stay: StayRow,
  body: Pick<IssueKeycodeBody, "validFrom" | "validTo">,
): ValidityWindow {
  const validFrom =
    body.validFrom === undefined
      ? stay.checkInAt
      : parseInstant(body.validFrom, { timeZone, field: "validFrom", edge: "start" });
  const validTo =
    body.validTo === undefined
      ? stay.checkOutAt
      : parseInstant(body.validTo, { timeZone, field: "validTo", edge: "end" });
  const earliestStart = addMilliseconds(stay.checkInAt, -earlyWindowMinutes * MINUTE_MS);

  if (validFrom < earliestStart) {
    throw new ValidationError(
      `validFrom (${validFrom.toISOString()}) must not be before ${earliestStart.toISOString()}`,
      {
        validFrom: `The code can't start before ${formatDisplayTime(earliestStart, timeZone)}.`,
      },
    );
  }
  if (validTo > stay.checkOutAt) {
    throw new ValidationError(
      `validTo (${validTo.toISOString()}) must not be after checkOutAt (${stay.checkOutAt.toISOString()})`,
      { validTo: `The code must end by check-out, ${formatDisplayTime(stay.checkOutAt, timeZone)}.` },
    );
  }
  if (validFrom >= validTo) {
    throw new ValidationError(
      `validFrom (${validFrom.toISOString()}) must be before validTo (${validTo.toISOString()})`,
      {
        validTo: "The code must end after it starts.",
      },
    );
  }
  const now = new Date();
  if (validTo <= now) {
    throw new ValidationError(`validTo (${validTo.toISOString()}) is in the past`, {
      validTo:
        stay.checkOutAt <= now
          ? "Check-out time has passed. Extend the stay first."
          : "That time has passed, so the code would never work.",
    });
  }
  return { validFrom, validTo };
}

export async function validateKeycodeSpaces(database: Database, stay: StayRow, spaceIds: string[]): Promise<void> {
  const spaces = await listSpaceRowsById(database, stay.propertyId, spaceIds);
  for (const spaceId of spaceIds) {
    const space = spaces.find(({ id }) => id === spaceId);
    if (space === undefined) {
      throw new NotFoundError("Space", spaceId);
    }
    if (space.kind === "room" && space.id !== stay.roomId) {
      throw new ValidationError(`spaceIds contains room ${spaceId}; the stay's room is ${stay.roomId}`, {
        spaceIds: "A keycode can open only the guest's own room and common areas.",
      });
    }
  }
}

export function validateChannels(stay: StayRow, channels: readonly MessageChannel[]): void {
  if (channels.includes("email") && stay.guestEmail === null) {
    throw new ValidationError(`channels contains email, but stay ${stay.id} has no guestEmail`, {
      channels: "This guest has no e-mail address.",
    });
  }
}

export async function assertBelowKeycodeLimit(database: Database, stay: StayRow): Promise<void> {
  const activeKeycodes = await listActiveKeycodeRows(database, stay);
  if (activeKeycodes.length >= MAX_ACTIVE_KEYCODES_PER_STAY) {
    throw new ConflictError(
      "keycode_limit",
      `Stay ${stay.id} has ${activeKeycodes.length} active keycodes; the limit is ${MAX_ACTIVE_KEYCODES_PER_STAY}`,
      { keycodeCount: activeKeycodes.length },
    );
  }
}
