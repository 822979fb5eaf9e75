import { Eta } from "eta";

/** Every value is plain text, which the layout escapes. */
export interface EmailContent {
  /** Shown above the heading. Defaults to the product name. */
  propertyName?: string;
  heading: string;
  /** A keycode, shown in large digits under the heading. */
  code?: string;
  /** A line break inside a paragraph is kept. */
  paragraphs: readonly string[];
  action?: { label: string; url: string };
  /** Small print under the card. */
  footnote?: string;
}

// Mail clients support only tables and inline styles. Each gradient has a solid color as its fallback.
const EMAIL_TEMPLATE = /* html */ `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no, date=no">
<title><%= it.heading %></title>
</head>
<body style="margin:0;background:#f8f6f3">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#f8f6f3">
<tr><td align="center" style="padding:32px 16px">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <tr><td style="padding:28px;border-radius:20px 20px 0 0;background-color:#14304d;background-image:linear-gradient(135deg,#14304d,#0a1a2e)">
      <p style="margin:0 0 8px;color:#e3c16f;font-size:12px;line-height:16px;font-weight:600;letter-spacing:1px;text-transform:uppercase"><%= it.propertyName ?? "Innlatch" %></p>
      <h1 style="margin:0;color:#ffffff;font-size:26px;line-height:32px;font-weight:700"><%= it.heading %></h1>
      <% if (it.code) { %>
      <p style="margin:16px 0 0;color:#e3c16f;font-size:40px;line-height:48px;font-weight:700;letter-spacing:6px"><%= it.code %></p>
      <% } %>
    </td></tr>
    <tr><td style="padding:28px 28px 12px;border-radius:0 0 20px 20px;background:#ffffff;color:#0f172a;font-size:16px;line-height:24px">
      <% for (const paragraph of it.paragraphs) { %>
      <p style="margin:0 0 16px"><% for (const [index, line] of paragraph.split("\\n").entries()) { %><% if (index > 0) { %><br><% } %><%= line %><% } %></p>
      <% } %>
      <% if (it.action) { %>
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:24px 0 16px">
        <tr><td align="center" style="border-radius:16px;background:#1e40af">
          <a href="<%= it.action.url %>" style="display:block;padding:14px 20px;color:#ffffff;font-weight:600;text-decoration:none"><%= it.action.label %></a>
        </td></tr>
      </table>
      <p style="margin:0 0 16px;color:#475569;font-size:13px;line-height:18px">Or copy this address into your browser:<br>
        <span style="word-break:break-all"><%= it.action.url %></span></p>
      <% } %>
    </td></tr>
    <% if (it.footnote) { %>
    <tr><td align="center" style="padding:20px 28px 0;color:#475569;font-size:13px;line-height:18px"><%= it.footnote %></td></tr>
    <% } %>
  </table>
</td></tr>
</table>
</body>
</html>`;

const eta = new Eta();
const emailTemplate = eta.compile(EMAIL_TEMPLATE);

export function renderEmailHtml(content: EmailContent): string {
  return eta.render(emailTemplate, content);
}

export function renderEmailText({ paragraphs, action, footnote }: EmailContent): string {
  const actionText = action && `${action.label}:\n${action.url}`;
  return [...paragraphs, actionText, footnote].filter((block) => block !== undefined).join("\n\n");
}
