import { compileTemplate } from "../../web-pages/templates";
import type { Guest } from "./guest-authentication";
import type { GuestPageContent, GuestPageView } from "./guest-page-content";
import { formatHotelDateTime } from "./guest-text";
import { renderRowContent } from "./row-content";

interface DeletionCard {
  header: string;
  pagePath: string;
}

const renderOffer = compileTemplate<DeletionCard>(/* html */ `
  <div class="card stack">
    <div class="row"><%~ it.header %></div>
    <p class="muted">We keep these with the record of this stay. You can ask us to delete them.</p>
    <a class="button tone-primary" href="<%= it.pagePath %>?view=deletion">Request data deletion</a>
  </div>
`);

const renderConfirmation = compileTemplate<DeletionCard>(/* html */ `
  <form class="card stack" method="post" action="<%= it.pagePath %>/deletion-request">
    <div class="row"><%~ it.header %></div>
    <p class="muted">We'll erase your name, phone number and e-mail address from your past stays with us, and this link will stop working.</p>
    <button class="button tone-danger">Delete my data</button>
    <a class="button tone-neutral" href="<%= it.pagePath %>">Cancel</a>
  </form>
`);

const renderReceipt = compileTemplate<Pick<DeletionCard, "header">>(/* html */ `
  <div class="card stack" role="status">
    <div class="row"><%~ it.header %></div>
    <p class="muted">There is nothing more to do. This link will stop working once we've erased your details.</p>
  </div>
`);

function renderDeletionCard({ property, stay, pagePath }: Guest, view: GuestPageView | undefined): string {
  if (stay.deletionRequestedAt !== null) {
    const header = renderRowContent({
      iconName: "checkmark-circle-outline",
      tone: "success",
      title: "Deletion requested",
      caption: formatHotelDateTime(stay.deletionRequestedAt, property.timeZone),
    });
    return renderReceipt({ header });
  }
  if (view === "deletion") {
    const header = renderRowContent({
      iconName: "trash-outline",
      tone: "danger",
      title: "Delete your data?",
      caption: "This can't be undone",
    });
    return renderConfirmation({ header, pagePath });
  }
  const header = renderRowContent({
    iconName: "shield-checkmark-outline",
    tone: "primary",
    title: "Your data",
    caption: "Name and contact details",
  });
  return renderOffer({ header, pagePath });
}

export function createEndedContent(guest: Guest, view: GuestPageView | undefined): GuestPageContent {
  const isCancelled = guest.stay.status === "cancelled";
  return {
    greeting: isCancelled ? "Hello" : "Thank you",
    caption: isCancelled ? "This stay was cancelled." : "Your stay has ended. We hope to see you again.",
    sections: [renderDeletionCard(guest, view)],
  };
}
