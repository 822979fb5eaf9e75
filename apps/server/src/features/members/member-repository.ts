import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type SqlBool, type Updateable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import type { DB, Members } from "../../database/generated-schema";
import { NotFoundError } from "../../http/errors";
import type { InstantCursor } from "../../http/pagination";

export type MemberRow = Selectable<Members> & { email: string | null };

export const CLOSED_INVITATION_COLUMNS = { invitedEmail: null, invitedAt: null, invitationDelivery: null };

const MEMBER_EMAIL = sql<string | null>`coalesce(invited_email, (SELECT email FROM users WHERE id = members.user_id))`;

/** Excludes erased members, whose rows remain only for the history. */
function selectMembers(database: Database): SelectQueryBuilder<DB, "members", MemberRow> {
  return database.selectFrom("members").selectAll().select(MEMBER_EMAIL.as("email")).where("erasedAt", "is", null);
}

export function findMemberRow(database: Database, memberId: string): Promise<MemberRow | undefined> {
  return selectMembers(database).where("id", "=", memberId).executeTakeFirst();
}

export function getMemberRow(database: Database, propertyId: string, memberId: string): Promise<MemberRow> {
  return selectMembers(database)
    .where("propertyId", "=", propertyId)
    .where("id", "=", memberId)
    .executeTakeFirstOrThrow(() => new NotFoundError("Member", memberId));
}

export function findMemberByEmail(
  database: Database,
  propertyId: string,
  email: string,
): Promise<MemberRow | undefined> {
  return selectMembers(database)
    .where("propertyId", "=", propertyId)
    .where(MEMBER_EMAIL, "=", email)
    .executeTakeFirst();
}

/** Oldest first. */
export function listMemberRows(
  database: Database,
  propertyId: string,
  { cursor, rowCount }: { cursor: InstantCursor | null; rowCount: number },
): Promise<MemberRow[]> {
  let query = selectMembers(database).where("propertyId", "=", propertyId);
  if (cursor !== null) {
    query = query.where(sql<SqlBool>`(created_at, id) > (${cursor.instant}, ${cursor.id})`);
  }
  return query.orderBy("createdAt").orderBy("id").limit(rowCount).execute();
}

/** Excludes admins who have not accepted their invitation. */
export function listActiveAdmins(database: Database, propertyId: string): Promise<{ id: string; email: string }[]> {
  return database
    .selectFrom("members")
    .innerJoin("users", "users.id", "members.userId")
    .select(["members.id", "users.email"])
    .where("members.propertyId", "=", propertyId)
    .where("members.role", "=", "admin")
    .where("members.active", "=", true)
    .where("members.joinedAt", "is not", null)
    .execute();
}

export function insertMember(database: Database, member: Insertable<Members>): Promise<Selectable<Members>> {
  return database.insertInto("members").values(member).returningAll().executeTakeFirstOrThrow();
}

export function updateMemberRow(
  transaction: Transaction,
  memberId: string,
  changes: Updateable<Members>,
): Promise<MemberRow> {
  return transaction
    .updateTable("members")
    .set(changes)
    .where("id", "=", memberId)
    .returningAll()
    .returning(MEMBER_EMAIL.as("email"))
    .executeTakeFirstOrThrow();
}

/** Changes nothing when the invitation has been accepted, cancelled or sent again since `invitedAt`. */
export async function updateInvitationDelivery(
  database: Database,
  { id, invitedAt }: { id: string; invitedAt: Date },
  invitationDelivery: MemberRow["invitationDelivery"],
): Promise<void> {
  await database
    .updateTable("members")
    .set({ invitationDelivery })
    .where("id", "=", id)
    .where("invitedAt", "=", invitedAt)
    .execute();
}
