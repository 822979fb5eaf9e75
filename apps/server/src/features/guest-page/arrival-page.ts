import { formatFloorName, formatRoomName } from "@innlatch/domain";
import type { ServerContext } from "../../server-context";
import { formatHotelTime, toHotelTime } from "../../time/hotel-time";
import { compileTemplate } from "../../web-pages/templates";
import { findLatestEarlyRequestRow } from "../early-requests/early-request-repository";
import { listRequestableTimes } from "../early-requests/request-times";
import { listEventTemplateRows } from "../templates/template-repository";
import { renderEarlyRequestForm } from "./early-request-form";
import { isRequestCurrent, renderEarlyRequestStatus } from "./early-request-status";
import type { Guest } from "./guest-authentication";
import type { GuestPageContent, GuestPageView } from "./guest-page-content";
import { formatHotelDateTime } from "./guest-text";
import { renderRowList } from "./row-content";

const DECISION_REFRESH_DELAY_SECONDS = 30;
const DAYS_PER_WEEK = 7;

const renderFootnote = compileTemplate<{ isSentBySms: boolean; checkInTime: string }>(/* html */ `
  <p class="footnote">
    <%= it.isSentBySms ? "We'll text you the answer." : "The answer will appear on this page." %><br>
    Until then your check-in stays at <%= it.checkInTime %>.
  </p>
`);

const renderStaySection = compileTemplate<{ rowList: string }>(/* html */ `
  <section class="stack" aria-label="Your stay"><h2>Your stay</h2><%~ it.rowList %></section>
`);

function getArrivalGreeting({ property, stay }: Guest, now: Date): string {
  const arrivalDay = toHotelTime(stay.checkInAt, property.timeZone).startOf("day");
  const dayCount = Math.round(arrivalDay.diff(toHotelTime(now, property.timeZone).startOf("day"), "days").days);
  if (dayCount < 0 || dayCount >= DAYS_PER_WEEK) {
    return "See you soon";
  }
  return `See you ${["today", "tomorrow"][dayCount] ?? formatHotelTime(stay.checkInAt, property.timeZone, "cccc")}`;
}

async function isDecisionSentBySms({ database, smsSender }: ServerContext, propertyId: string): Promise<boolean> {
  const templates = [
    ...(await listEventTemplateRows(database, propertyId, "early_approved")),
    ...(await listEventTemplateRows(database, propertyId, "early_declined")),
  ];
  return smsSender !== null && templates.every((template) => template.channel !== "sms" || template.enabled);
}

function renderStaySummary({ property, stay }: Guest): string {
  const floor = stay.roomFloor === null ? null : formatFloorName(stay.roomFloor);
  const checkIn = `From ${formatHotelDateTime(stay.checkInAt, property.timeZone)}`;
  const checkOut = `By ${formatHotelDateTime(stay.checkOutAt, property.timeZone)}`;
  return renderStaySection({
    rowList: renderRowList([
      { iconName: "bed-outline", tone: "primary", title: formatRoomName(stay.roomName), caption: floor },
      { iconName: "log-in-outline", tone: "primary", title: "Check-in", caption: checkIn },
      { iconName: "log-out-outline", tone: "primary", title: "Check-out", caption: checkOut },
    ]),
  });
}

export async function createArrivalContent(
  context: ServerContext,
  guest: Guest,
  view: GuestPageView | undefined,
): Promise<GuestPageContent> {
  const { property, stay, pagePath } = guest;
  const now = new Date();
  const latestRequest = await findLatestEarlyRequestRow(context.database, stay.id);
  const request = latestRequest !== undefined && isRequestCurrent(guest, latestRequest) ? latestRequest : undefined;
  const isPending = request?.status === "pending";
  const requestableTimes = listRequestableTimes(property, stay, now);
  const canRequest = requestableTimes.length > 0;
  const isFormRequested = view === "times" || view === "all-times";
  const hasForm = canRequest && (request === undefined || isFormRequested);
  const checkInTime = formatHotelTime(stay.checkInAt, property.timeZone);

  const sections: string[] = [];
  if (hasForm) {
    sections.push(
      renderEarlyRequestForm(guest, {
        requestableTimes,
        pendingTime: isPending ? request.requestedTime : undefined,
        shouldListAllTimes: view === "all-times",
        isCancellable: isFormRequested,
      }),
    );
  } else if (request !== undefined) {
    sections.push(renderEarlyRequestStatus(guest, request, canRequest));
  }
  if (hasForm || isPending) {
    sections.push(renderFootnote({ isSentBySms: await isDecisionSentBySms(context, property.id), checkInTime }));
  }

  return {
    greeting: getArrivalGreeting(guest, now),
    caption: `Check-in is from ${checkInTime} on ${formatHotelTime(stay.checkInAt, property.timeZone, "d LLLL")}`,
    sections: [...sections, renderStaySummary(guest)],
    // A refresh would discard the guest's selection in an open form.
    refresh: isPending && !hasForm ? { delaySeconds: DECISION_REFRESH_DELAY_SECONDS, url: pagePath } : undefined,
  };
}
