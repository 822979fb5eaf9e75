import { sql, type SqlBool } from "kysely";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import { CLOSED_INVITATION_COLUMNS, updateMemberRow, type MemberRow } from "../members/member-repository";
import { selectStays, type StayRow } from "../stays/stay-repository";

const ERASED_MEMBER_NAME = "Deleted user";
const ERASED_GUEST_NAME = "Deleted guest";

/**
 * The property's stays with the guest name of `stay` and its phone number or e-mail address, including `stay`.
 * Both must match, because strangers share names and a family or a travel agent shares contact details.
 */
export function listSameGuestStayRows(database: Database, stay: StayRow): Promise<StayRow[]> {
  return selectStays(database, stay.propertyId)
    .where("guestSearchName", "=", stay.guestSearchName)
    .where(sql<SqlBool>`(guest_phone = ${stay.guestPhone} OR guest_email = ${stay.guestEmail})`)
    .execute();
}

/** Clears every column that holds a guest's personal data. */
export async function eraseStayRows(transaction: Transaction, stayIds: readonly string[]): Promise<void> {
  await transaction
    .updateTable("stays")
    .set({
      guestName: ERASED_GUEST_NAME,
      guestPhone: null,
      guestEmail: null,
      guestLinkNonce: null,
      guestLinkHash: null,
      erasedAt: new Date(),
    })
    .where(isAnyOf("id", stayIds))
    .execute();
  await transaction.updateTable("messageLogs").set({ recipient: null }).where(isAnyOf("stayId", stayIds)).execute();
  await transaction.updateTable("earlyRequests").set({ reason: null }).where(isAnyOf("stayId", stayIds)).execute();
}

/** The row remains, because operations and keycodes refer to it. */
export function eraseMemberRow(transaction: Transaction, memberId: string): Promise<MemberRow> {
  return updateMemberRow(transaction, memberId, {
    ...CLOSED_INVITATION_COLUMNS,
    name: ERASED_MEMBER_NAME,
    userId: null,
    active: false,
    erasedAt: new Date(),
  });
}

/** Unlike listMemberships, this includes the memberships of deleted properties. */
export function listUserMemberIds(database: Database, userId: string): Promise<{ id: string }[]> {
  return database.selectFrom("members").select("id").where("userId", "=", userId).execute();
}

export async function getLastErasureTime(database: Database, propertyId: string): Promise<Date | null> {
  const { erasedAt } = await database
    .selectNoFrom(
      sql<Date | null>`greatest(
        (SELECT max(erased_at) FROM stays WHERE property_id = ${propertyId} AND erased_at IS NOT NULL),
        (SELECT max(erased_at) FROM members WHERE property_id = ${propertyId})
      )`.as("erasedAt"),
    )
    .executeTakeFirstOrThrow();
  return erasedAt;
}
