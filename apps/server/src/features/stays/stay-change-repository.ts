import type { Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { StayRow } from "./stay-repository";

/** Deletes the stay's grants on the devices of `stay.roomId`. */
export async function deleteRoomGrants(transaction: Transaction, stay: StayRow): Promise<void> {
  await transaction
    .deleteFrom("accessGrants")
    .where("stayId", "=", stay.id)
    .where("deviceId", "in", transaction.selectFrom("devices").select("id").where("spaceId", "=", stay.roomId))
    .execute();
}

/** Failed messages count too, because one that timed out may still have been delivered. */
export async function hasMessagedRecipient(
  transaction: Transaction,
  stayId: string,
  recipients: readonly string[],
): Promise<boolean> {
  const message = await transaction
    .selectFrom("messageLogs")
    .select("id")
    .where("stayId", "=", stayId)
    .where(isAnyOf("recipient", recipients))
    .limit(1)
    .executeTakeFirst();
  return message !== undefined;
}
