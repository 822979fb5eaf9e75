import type { StayStatus } from "@innlatch/domain";
import type { Database } from "../../database/database";
import { ConflictError, ValidationError } from "../../http/errors";
import { getSpaceRow } from "../spaces/space-repository";
import type { StayRow } from "./stay-repository";

export function assertStayStatus(stay: StayRow, expectedStatuses: readonly StayStatus[]): void {
  if (!expectedStatuses.includes(stay.status)) {
    throw new ConflictError(
      "invalid_status",
      `Stay ${stay.id} has status ${stay.status}; expected ${expectedStatuses.join(" or ")}`,
    );
  }
}

export function validateStayDates(checkInAt: Date, checkOutAt: Date): void {
  if (checkInAt >= checkOutAt) {
    throw new ValidationError(
      `checkInAt (${checkInAt.toISOString()}) must be before checkOutAt (${checkOutAt.toISOString()})`,
      { checkOutAt: "Check-out must be after check-in." },
    );
  }
}

export async function validateRoomId(database: Database, propertyId: string, roomId: string): Promise<void> {
  const space = await getSpaceRow(database, propertyId, roomId);
  if (space.kind !== "room") {
    throw new ValidationError(`roomId (${roomId}) has kind ${space.kind}; expected room`, {
      roomId: "Choose a guest room, not a common area.",
    });
  }
}
