import { compileTemplate, type Tone } from "../../web-pages/templates";

export interface RowContent {
  iconName: string;
  tone: Tone;
  title: string;
  caption: string | null;
  /** Set when the caption reports the progress or result of a command. */
  statusTone?: Tone;
}

/** The icon badge and the two lines of text inside an element of class "row". */
export const renderRowContent = compileTemplate<RowContent>(/* html */ `
  <span class="badge tone-<%= it.tone %>"><%~ it.renderIcon(it.iconName) %></span>
  <span class="row-text">
    <strong><%= it.title %></strong>
    <% if (it.statusTone) { %>
      <span class="caption status-<%= it.statusTone %>" role="status"><%= it.caption %></span>
    <% } else if (it.caption) { %>
      <span class="caption"><%= it.caption %></span>
    <% } %>
  </span>
`);

const renderList = compileTemplate<{ rows: string[] }>(/* html */ `
  <ul class="card rows">
    <% for (const row of it.rows) { %><li class="row"><%~ row %></li><% } %>
  </ul>
`);

export function renderRowList(rows: RowContent[]): string {
  return rows.length === 0 ? "" : renderList({ rows: rows.map(renderRowContent) });
}
