import type { Property } from "@innlatch/contracts";
import { createContext, use } from "react";

export const PropertyContext = createContext<Property | null>(null);

/** The current property. Available on every screen of the (app) route group. */
export function useProperty(): Property {
  const property = use(PropertyContext);
  if (property === null) {
    throw new Error("useProperty must be called inside the (app) route group");
  }
  return property;
}
