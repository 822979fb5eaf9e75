import { formatHotelTime, formatInstant, toHotelTime } from "../../time/hotel-time";
import { compileTemplate } from "../../web-pages/templates";
import type { Guest } from "./guest-authentication";
import { renderRowContent } from "./row-content";

const MAX_TILE_COUNT = 6;

interface TimeOption {
  value: string;
  label: string;
  isSelected: boolean;
}

interface FormTemplateData {
  pagePath: string;
  header: string;
  options: TimeOption[];
  hasTiles: boolean;
  isCancellable: boolean;
}

// Each tile has its own submit button, and the stylesheet shows only that of the checked tile.
const renderForm = compileTemplate<FormTemplateData>(/* html */ `
  <form class="card stack" method="post" action="<%= it.pagePath %>/early-request" aria-label="Early check-in">
    <div class="row"><%~ it.header %></div>
    <% if (it.hasTiles) { %>
      <div class="time-tiles">
        <% for (const option of it.options) { %>
          <label>
            <input type="radio" name="requestedTime" value="<%= option.value %>" <%= option.isSelected ? "checked" : "" %>>
            <span><%= option.label %></span>
          </label>
          <button class="button">Ask for <%= option.label %></button>
        <% } %>
        <a class="text-button" href="<%= it.pagePath %>?view=all-times">Another time</a>
        <button class="button fallback">Ask for this time</button>
      </div>
    <% } else { %>
      <div class="field">
        <label for="time">Arrival time</label>
        <select id="time" name="requestedTime">
          <% for (const option of it.options) { %>
            <option value="<%= option.value %>" <%= option.isSelected ? "selected" : "" %>><%= option.label %></option>
          <% } %>
        </select>
        <%~ it.renderIcon("chevron-down") %>
      </div>
      <button class="button">Ask for this time</button>
    <% } %>
    <% if (it.isCancellable) { %><a class="button tone-neutral" href="<%= it.pagePath %>">Cancel</a><% } %>
  </form>
`);

interface EarlyRequestFormOptions {
  /** Ascending, and not empty. */
  requestableTimes: Date[];
  pendingTime: Date | undefined;
  shouldListAllTimes: boolean;
  isCancellable: boolean;
}

/** Offers the last whole hours as tiles, or every requestable time in a list. */
export function renderEarlyRequestForm({ property, pagePath }: Guest, options: EarlyRequestFormOptions): string {
  const { requestableTimes, pendingTime, shouldListAllTimes, isCancellable } = options;
  const { timeZone } = property;
  const tileTimes = requestableTimes.filter((time) => toHotelTime(time, timeZone).minute === 0).slice(-MAX_TILE_COUNT);
  const hasTiles = !shouldListAllTimes && tileTimes.length > 0;
  const times = hasTiles ? tileTimes : requestableTimes;
  const selectedTime = times.find((time) => time.getTime() === pendingTime?.getTime()) ?? times.at(-1);

  return renderForm({
    pagePath,
    hasTiles,
    isCancellable,
    header: renderRowContent({
      iconName: "alarm-outline",
      tone: "warning",
      title: pendingTime === undefined ? "Arriving earlier?" : "Change your time",
      caption: "Pick a time and we'll check your room",
    }),
    options: times.map((time) => ({
      value: formatInstant(time, timeZone),
      label: formatHotelTime(time, timeZone),
      isSelected: time === selectedTime,
    })),
  });
}
