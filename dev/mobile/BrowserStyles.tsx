import type { ReactElement } from "react";

/** A browser's caret takes the text color, which is transparent in the template editor. A phone's caret does not. */
const BROWSER_CSS = "textarea { caret-color: #5b7fe0; outline: none; }";

export function BrowserStyles(): ReactElement {
  return <style>{BROWSER_CSS}</style>;
}
