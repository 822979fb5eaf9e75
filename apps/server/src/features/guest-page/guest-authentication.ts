import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { HttpError } from "../../http/errors";
import { hashToken } from "../../security/tokens";
import { getGuestPagePath } from "../guest-link/guest-link";
import { findGuestLinkRow } from "../guest-link/guest-link-repository";
import type { PropertyRow } from "../properties/property-repository";
import { getStayRow, type StayRow } from "../stays/stay-repository";

/** The holder of a valid guest link. */
export interface Guest {
  property: PropertyRow;
  stay: StayRow;
  pagePath: string;
}

export async function authenticateGuest(database: Database, token: string): Promise<Guest> {
  const row = await findGuestLinkRow(database, hashToken(token));
  if (row === undefined) {
    throw new HttpError(404, "not_found", "The token matches no guest link");
  }
  const { stayId, ...property } = row;
  return { property, stay: await getStayRow(database, property.id, stayId), pagePath: getGuestPagePath(token) };
}

/** Authenticates again under the property lock, so that a concurrent link reset or check-out takes effect first. */
export async function runGuestTransaction<Result>(
  database: Database,
  token: string,
  runStatements: (transaction: Transaction, guest: Guest) => Promise<Result>,
): Promise<Result> {
  const { property } = await authenticateGuest(database, token);
  return runPropertyTransaction(database, property.id, async (transaction) =>
    runStatements(transaction, await authenticateGuest(transaction, token)),
  );
}
