import { expect, it } from "vitest";
import { renderEmailHtml, renderEmailText } from "./email-layout";

it("escapes markup in every value", () => {
  const text = '"><b>';

  const html = renderEmailHtml({
    propertyName: text,
    heading: text,
    paragraphs: [text],
    action: { label: text, url: text },
    footnote: text,
  });

  expect(html).toContain("&quot;&gt;&lt;b&gt;");
  expect(html).not.toContain("<b>");
});

it("keeps the line breaks of a paragraph", () => {
  expect(renderEmailHtml({ heading: "Welcome", paragraphs: ["First\nSecond"] })).toContain("First<br>Second");
});

it("puts the URL on a line of its own in the plain text", () => {
  const action = { label: "Open", url: "https://innlatch.example/a" };

  expect(renderEmailText({ heading: "Welcome", paragraphs: ["Hi,"], action })).toBe(`Hi,\n\nOpen:\n${action.url}`);
});
