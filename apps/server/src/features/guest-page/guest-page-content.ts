import type { WebPage } from "../../web-pages/layout";
import type { Notice } from "../../web-pages/templates";

/** The parts of the guest page that depend on the stay's status. */
export interface GuestPageContent {
  /** Precedes the guest's name in the heading. */
  greeting: string;
  caption: string;
  notices?: (Notice | null)[];
  /** Whether one of `notices` refers the guest to the front desk. Its phone number then precedes `sections`. */
  hasFrontDeskNotice?: boolean;
  /** HTML from compiled templates. */
  sections: string[];
  refresh?: WebPage["refresh"];
}

/** The values of the `view` query parameter. Each opens a form. */
export const GUEST_PAGE_VIEWS = ["times", "all-times", "deletion"] as const;
export type GuestPageView = (typeof GUEST_PAGE_VIEWS)[number];
