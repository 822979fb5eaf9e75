import { hasStayEnded, MINUTE_MS } from "@innlatch/domain";
import type { Database } from "../../database/database";
import type { ServerContext } from "../../server-context";
import { renderHero, type WebPage } from "../../web-pages/layout";
import { renderNotice } from "../../web-pages/templates";
import { createGuestActor } from "../auth/actor";
import { findCommandRow, type CommandRow } from "../commands/command-repository";
import { requestGuestDeletion } from "../data-deletion/guest-deletion";
import { submitEarlyRequest } from "../early-requests/early-request-submission";
import { parseRequestedTime } from "../early-requests/request-times";
import { recordOperation } from "../operations/record-operation";
import { createArrivalContent } from "./arrival-page";
import { createEndedContent } from "./ended-page";
import { renderFrontDeskSection } from "./front-desk-section";
import { authenticateGuest, runGuestTransaction, type Guest } from "./guest-authentication";
import type { GuestPageContent, GuestPageView } from "./guest-page-content";
import { GUEST_PAGE_STYLESHEET } from "./guest-page-styles";
import { getGreetingName } from "./guest-text";
import { createInHouseContent } from "./in-house-page";

/** A tab that is reopened later shows the devices' current state instead of an old result. */
const COMMAND_DISPLAY_DURATION_MS = MINUTE_MS;
const NOT_IN_HOUSE_MESSAGE = "Room controls work only while you're checked in, so nothing has changed.";

interface GuestPageOptions {
  view?: GuestPageView;
  /** The command whose progress or result the page shows. */
  commandId?: string;
  /** Why the form that the guest has just submitted was refused. */
  errorMessage?: string;
}

async function findRecentCommand(
  database: Database,
  { stay }: Guest,
  commandId: string,
): Promise<CommandRow | undefined> {
  const command = await findCommandRow(database, stay.propertyId, commandId);
  const isShown = command?.actorId === stay.id && Date.now() - command.at.getTime() < COMMAND_DISPLAY_DURATION_MS;
  return isShown ? command : undefined;
}

async function createContent(
  context: ServerContext,
  guest: Guest,
  { view, commandId, errorMessage }: GuestPageOptions,
): Promise<GuestPageContent> {
  const { status } = guest.stay;
  const command = commandId === undefined ? undefined : await findRecentCommand(context.database, guest, commandId);
  if (status === "in_house") {
    return createInHouseContent(context.database, guest, command);
  }
  const content = hasStayEnded(status)
    ? createEndedContent(guest, view)
    : await createArrivalContent(context, guest, view);
  const message = command?.error === "access_denied" ? NOT_IN_HOUSE_MESSAGE : errorMessage;
  return { ...content, notices: message === undefined ? [] : [{ tone: "danger", message }] };
}

/** Reads only, because messaging apps prefetch links. */
export async function getGuestPage(context: ServerContext, token: string, options: GuestPageOptions): Promise<WebPage> {
  const guest = await authenticateGuest(context.database, token);
  const content = await createContent(context, guest, options);
  const { greeting, caption, notices = [], hasFrontDeskNotice, refresh } = content;
  const frontDesk = renderFrontDeskSection(guest.property);
  const sections = hasFrontDeskNotice ? [frontDesk, ...content.sections] : [...content.sections, frontDesk];
  const heading = `${greeting}, ${getGreetingName(guest.stay.guestName)}`;
  const hero = renderHero({ overline: guest.property.name, heading, caption });
  return {
    // Link previews show the title, so it does not name the guest.
    title: `Your stay at ${guest.property.name}`,
    body: [hero, ...notices.map(renderNotice), ...sections].join(""),
    stylesheet: GUEST_PAGE_STYLESHEET,
    refresh,
  };
}

/** Records a failed operation instead when the stay is no longer booked. */
export async function submitGuestEarlyRequest(database: Database, token: string, timeText: string): Promise<void> {
  await runGuestTransaction(database, token, (transaction, { property, stay }) => {
    const actor = createGuestActor(stay);
    const requestedTime = parseRequestedTime(timeText, property.timeZone);
    if (stay.status === "booked") {
      return submitEarlyRequest(transaction, actor, property, stay, requestedTime);
    }
    return recordOperation(transaction, actor, {
      action: "early_request",
      params: { startsAt: requestedTime.toISOString() },
      error: "access_denied",
      stayId: stay.id,
      spaceId: stay.roomId,
    });
  });
}

export function submitGuestDeletionRequest(database: Database, token: string): Promise<void> {
  return runGuestTransaction(database, token, (transaction, { stay }) =>
    requestGuestDeletion(transaction, createGuestActor(stay), stay),
  );
}
