import { createContext } from "react";

/** False inside a screen that another screen or tab covers. Unlike useIsFocused, it needs no navigator. */
export const ScreenFocusContext = createContext(true);
