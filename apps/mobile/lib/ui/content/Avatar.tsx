import type { ReactElement } from "react";
import { Avatar as PaperAvatar } from "react-native-paper";
import { FONT_FAMILY, SIZE, TYPOGRAPHY, useTheme, type Tone } from "@/lib/theme";

interface AvatarProps {
  name: string;
  tone?: Tone;
  /** Larger and solid, for the signed-in user. */
  isProminent?: boolean;
}

const LABEL_STYLE = { fontFamily: FONT_FAMILY.semibold, fontSize: TYPOGRAPHY.body.fontSize };

function extractNameInitials(name: string): string {
  const [first = "", ...others] = name.split(" ").map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}

export function Avatar({ name, tone = "primary", isProminent }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={extractNameInitials(name)}
      size={isProminent ? SIZE.avatar : SIZE.badge}
      color={isProminent ? colors.onPrimary : colors[tone]}
      style={{ backgroundColor: isProminent ? colors[tone] : colors[`${tone}Container`] }}
      labelStyle={LABEL_STYLE}
    />
  );
}
