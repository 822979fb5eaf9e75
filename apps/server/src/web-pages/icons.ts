import { camelCase } from "es-toolkit";
import * as ionicons from "ionicons/icons";

const DATA_URLS_BY_EXPORT_NAME = new Map<string, unknown>(Object.entries(ionicons));

/** Returns the inline SVG element for an Ionicons name such as "alarm-outline". */
export function renderIcon(name: string): string {
  const dataUrl = DATA_URLS_BY_EXPORT_NAME.get(camelCase(name));
  if (typeof dataUrl !== "string") {
    throw new Error(`Ionicons has no icon named ${name}`);
  }
  return dataUrl.replace(/^.*?<svg /, "<svg aria-hidden='true' ");
}
