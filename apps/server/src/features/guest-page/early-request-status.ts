import { formatHotelTime } from "../../time/hotel-time";
import { compileTemplate } from "../../web-pages/templates";
import type { EarlyRequestRow } from "../early-requests/early-request-repository";
import { isOnArrivalDay } from "../early-requests/request-times";
import type { Guest } from "./guest-authentication";
import { renderRowContent, type RowContent } from "./row-content";

interface RequestStatus extends Pick<RowContent, "iconName" | "tone"> {
  label: string;
  time: string;
  message: string;
  linkLabel: string;
}

interface StatusCard extends RequestStatus {
  header: string;
  day: string;
  reason: string | null;
  formUrl: string | null;
}

const renderCard = compileTemplate<StatusCard>(/* html */ `
  <section class="card stack" aria-label="Early check-in">
    <div class="row"><%~ it.header %><span class="pill tone-<%= it.tone %>" role="status"><%= it.label %></span></div>
    <p class="caption"><strong class="figure"><%= it.time %></strong> <%= it.day %></p>
    <p class="muted"><%= it.message %></p>
    <% if (it.reason) { %><blockquote><%= it.reason %></blockquote><% } %>
    <% if (it.formUrl) { %><a class="button tone-primary" href="<%= it.formUrl %>"><%= it.linkLabel %></a><% } %>
  </section>
`);

/** False once a later change to the stay has made the decision meaningless. */
export function isRequestCurrent({ property, stay }: Guest, request: EarlyRequestRow): boolean {
  switch (request.status) {
    case "pending":
      return true;
    case "approved":
      return request.approvedTime?.getTime() === stay.checkInAt.getTime();
    case "declined":
      return (
        request.systemDeclineCause === null &&
        request.requestedTime < stay.checkInAt &&
        isOnArrivalDay(property, stay, request.requestedTime)
      );
  }
}

function describeRequest({ property, stay }: Guest, request: EarlyRequestRow): RequestStatus {
  const requestedTime = formatHotelTime(request.requestedTime, property.timeZone);
  const checkInTime = formatHotelTime(stay.checkInAt, property.timeZone);
  switch (request.status) {
    case "pending":
      return {
        iconName: "alarm-outline",
        tone: "warning",
        label: "Pending",
        time: requestedTime,
        message: "The front desk has your request and is checking your room.",
        linkLabel: "Change time",
      };
    case "approved":
      return {
        iconName: "checkmark-circle-outline",
        tone: "success",
        label: "Approved",
        time: checkInTime,
        message:
          checkInTime === requestedTime
            ? `Good news: you can check in from ${checkInTime}.`
            : `We couldn't manage ${requestedTime}, but you can check in from ${checkInTime}.`,
        linkLabel: "Ask for an earlier time",
      };
    case "declined":
      return {
        iconName: "alarm-outline",
        tone: "neutral",
        label: "Declined",
        time: requestedTime,
        message: `Sorry, we can't offer that time. You can check in from ${checkInTime}.`,
        linkLabel: "Ask for another time",
      };
  }
}

export function renderEarlyRequestStatus(guest: Guest, request: EarlyRequestRow, canRequestAgain: boolean): string {
  const status = describeRequest(guest, request);
  return renderCard({
    ...status,
    header: renderRowContent({ iconName: status.iconName, tone: status.tone, title: "Early check-in", caption: null }),
    day: formatHotelTime(request.requestedTime, guest.property.timeZone, "cccc d LLLL"),
    reason: request.reason,
    formUrl: canRequestAgain ? `${guest.pagePath}?view=times` : null,
  });
}
