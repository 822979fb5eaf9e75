import { sql, type SqlBool } from "kysely";
import type { Database, Transaction } from "../../database/database";
import { selectStays, type StayRow } from "../stays/stay-repository";

const IS_REMINDER_DUE = sql<SqlBool>`
  stays.status = 'in_house' AND stays.reminded_check_out_at IS DISTINCT FROM stays.check_out_at
  AND stays.check_out_at > statement_timestamp() AND stays.check_out_at <= statement_timestamp() + interval '2 hours'`;

export function listPropertiesWithDueReminders(database: Database): Promise<{ id: string; timeZone: string }[]> {
  return database
    .selectFrom("properties")
    .select(["id", "timeZone"])
    .where("id", "in", database.selectFrom("stays").select("propertyId").where(IS_REMINDER_DUE))
    .execute();
}

export function listStayRowsWithDueReminders(transaction: Transaction, propertyId: string): Promise<StayRow[]> {
  return selectStays(transaction, propertyId).where(IS_REMINDER_DUE).execute();
}
