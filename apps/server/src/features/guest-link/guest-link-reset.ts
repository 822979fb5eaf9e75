import type { OperationCause, StayDetail } from "@innlatch/contracts";
import type { Transaction } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { ConflictError } from "../../http/errors";
import type { ServerContext, ServerSettings } from "../../server-context";
import type { Member } from "../auth/actor";
import { recordOperation } from "../operations/record-operation";
import { runStayTransaction } from "../stays/stay-transaction";
import { updateStayRow, type StayRow } from "../stays/stay-repository";
import { generateGuestLinkColumns } from "./guest-link";

/** Gives the stay a new link. The previous one is invalid from the commit on. */
export async function replaceGuestLink(
  transaction: Transaction,
  settings: ServerSettings,
  member: Member,
  stay: StayRow,
  cause?: OperationCause,
): Promise<void> {
  if (stay.erasedAt !== null) {
    throw new ConflictError("invalid_status", `Stay ${stay.id} is erased and cannot have a guest link`);
  }
  await updateStayRow(transaction, stay.id, generateGuestLinkColumns(settings));
  await recordOperation(transaction, member, {
    action: "access_link_reset",
    params: { cause },
    stayId: stay.id,
    spaceId: stay.roomId,
  });
  await publishEntityChange(transaction, stay.propertyId, ["stays"]);
}

export function resetGuestLink(context: ServerContext, member: Member, stayId: string): Promise<StayDetail> {
  return runStayTransaction(context, member, stayId, (transaction, stay) =>
    replaceGuestLink(transaction, context.settings, member, stay),
  );
}
