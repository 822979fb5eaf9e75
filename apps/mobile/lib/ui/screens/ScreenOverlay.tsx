import { createContext, use, type ReactNode } from "react";

/** Content that floats over the body of the focused screen, clear of its header and footer. */
export const ScreenOverlayContext = createContext<ReactNode>(null);

export function ScreenOverlay(): ReactNode {
  return use(ScreenOverlayContext);
}
