import { Eta } from "eta";
import { renderIcon } from "./icons";

export type Tone = "primary" | "success" | "warning" | "danger" | "neutral";

export interface Notice {
  tone: Tone;
  message: string;
}

const NOTICE_ICON_NAMES: Record<Tone, string> = {
  primary: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
  neutral: "information-circle",
};

const eta = new Eta({ rmWhitespace: true, autoTrim: false });

/**
 * Compiles an Eta template. `<%= %>` escapes its value, and `<%~ %>` is only for HTML from another template.
 * Every template can call `it.renderIcon(name)` and `it.renderNotice(notice)`.
 */
export function compileTemplate<Data extends object>(source: string): (data: Data) => string {
  const template = eta.compile(source);
  return (data) => eta.render(template, { ...data, renderIcon, renderNotice });
}

const renderNoticeElement = compileTemplate<Notice & { iconName: string }>(/* html */ `
  <p class="notice tone-<%= it.tone %>" role="<%= it.tone === "danger" ? "alert" : "status" %>">
    <%~ it.renderIcon(it.iconName) %><span><%= it.message %></span>
  </p>
`);

export function renderNotice(notice: Notice | null): string {
  return notice === null ? "" : renderNoticeElement({ ...notice, iconName: NOTICE_ICON_NAMES[notice.tone] });
}
