import { createStylesheet } from "../../web-pages/assets";

const GUEST_PAGE_STYLES = /* css */ `
h2 { padding-top: 4px; }

.row { display: flex; align-items: center; gap: 12px; }
.row-text { display: grid; flex: 1; }
.row-text .caption { text-wrap: balance; }
.badge { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 12px; }
.pill { flex: none; padding: 4px 10px; border-radius: 999px; font-size: 0.75rem; font-weight: 600; }
.rows { padding-block: 0; }
.rows .row { min-height: 62px; padding: 9px 0; }
.rows > * + * { border-top: 1px solid var(--divider); }
.status-primary { color: var(--primary); }
.status-success { color: var(--success); }
.call-link { padding-block: 10px; text-decoration: none; }
.call-link:active { opacity: 0.8; }

/* After a command the page reopens at its device. The margin keeps a device near the top from scrolling at all. */
.device { scroll-margin-top: 65vh; }
.switch { position: relative; display: block; width: 48px; height: 44px; }
.switch::before, .switch::after { content: ""; position: absolute; border-radius: 999px; outline: 1px solid transparent; }
.switch::before { inset: 7px 0 8px; background: var(--outline); }
.switch::after { top: 9px; left: 2px; width: 25px; height: 25px; background: #ffffff; box-shadow: 0 1px 3px rgb(15 23 42 / 16%); }
.switch[aria-checked="true"]::before { background: var(--primary); }
.switch[aria-checked="true"]::after { left: 21px; background: var(--on-primary); }
.stepper { display: flex; align-items: center; justify-content: space-between; max-width: 17rem; margin: 4px auto 18px; }
.stepper strong { font-size: 2.5rem; line-height: 1.2; letter-spacing: -0.02em; white-space: nowrap; }
.stepper button {
  display: grid; flex: none; place-items: center; width: 52px; height: 52px; border-radius: 50%;
  color: var(--primary); background: var(--primary-container);
}
.stepper button:disabled { color: var(--outline); background: var(--subtle-fill); cursor: default; }
.stepper .ionicon { width: 24px; height: 24px; }
.failure { display: flex; flex-wrap: wrap; align-items: center; margin-bottom: 14px; border-radius: 14px; }
.failure .notice { flex: 99 1 13rem; }
.failure button {
  flex: 1 0 auto; min-height: 44px; margin: 8px; padding: 0 14px; border-radius: 10px;
  background: var(--surface); font-size: 0.875rem; font-weight: 600;
}
@media (prefers-reduced-motion: no-preference) {
  @view-transition { navigation: auto; }
  .pending :is(.switch, .stepper strong) { animation: pulse 1s ease-in-out infinite; }
  @keyframes pulse { 50% { opacity: 0.5; } }
}

.time-tiles { display: grid; grid-template-columns: repeat(auto-fit, minmax(max(4rem, 30%), 1fr)); gap: 8px; }
.time-tiles label { position: relative; }
.time-tiles input { position: absolute; width: 100%; height: 100%; opacity: 0; cursor: inherit; }
.time-tiles span {
  display: grid; place-items: center; min-height: 44px; border: 1px solid var(--outline); border-radius: 12px;
  font-size: 0.875rem; font-weight: 600;
}
.time-tiles :checked + span { border-color: var(--primary); color: var(--on-primary); background: var(--primary); }
.time-tiles input:focus-visible + span { outline: 2px solid var(--primary); outline-offset: 2px; }
.time-tiles .text-button, .time-tiles .button { grid-column: 1 / -1; }
.time-tiles label + .button { display: none; order: 1; }
@supports selector(:has(*)) {
  .time-tiles label:has(:checked) + .button { display: flex; }
  .time-tiles .fallback { display: none; }
}
.figure { margin-right: 4px; color: var(--text); font-size: 1.875rem; line-height: 1.1; letter-spacing: -0.02em; }
.figure, .stepper strong, .time-tiles { font-variant-numeric: tabular-nums; }
blockquote { padding: 10px 14px; border-radius: 14px 14px 14px 4px; background: var(--subtle-fill); white-space: pre-line; }
`;

export const GUEST_PAGE_STYLESHEET = createStylesheet("guest-page.css", GUEST_PAGE_STYLES);
