import { Share } from "react-native";

export interface SharedLink {
  /** The text before the URL. */
  introduction: string;
  url: string;
}

/** Android ignores the separate `url` field, so the URL is part of the message. */
export async function shareLink({ introduction, url }: SharedLink): Promise<void> {
  await Share.share({ message: `${introduction} ${url}` });
}
