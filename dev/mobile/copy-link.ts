import { setStringAsync } from "expo-clipboard";
import type { SharedLink } from "@/lib/platform/share-link";
import { showToast } from "@/lib/ui";

/** Replaces the share sheet, which most desktop browsers lack. */
export async function copyLink({ url }: SharedLink): Promise<void> {
  if (!(await setStringAsync(url))) {
    throw new Error("The browser refused to write to the clipboard");
  }
  showToast("Link copied");
}
