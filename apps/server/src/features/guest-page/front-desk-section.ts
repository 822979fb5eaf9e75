import { compileTemplate } from "../../web-pages/templates";
import type { PropertyRow } from "../properties/property-repository";
import { formatPhoneNumber } from "../stays/phone-numbers";
import { renderRowContent } from "./row-content";

const renderSection = compileTemplate<{ frontDeskPhone: string; content: string }>(/* html */ `
  <section class="stack" aria-label="Need help?">
    <h2>Need help?</h2>
    <a class="card row call-link" href="tel:<%= it.frontDeskPhone %>">
      <%~ it.content %><%~ it.renderIcon("chevron-forward") %>
    </a>
  </section>
`);

/** Empty when the property has no `frontDeskPhone`. */
export function renderFrontDeskSection({ frontDeskPhone }: PropertyRow): string {
  if (frontDeskPhone === null) {
    return "";
  }
  const content = renderRowContent({
    iconName: "call-outline",
    tone: "primary",
    title: "Call the front desk",
    caption: formatPhoneNumber(frontDeskPhone),
  });
  return renderSection({ frontDeskPhone, content });
}
