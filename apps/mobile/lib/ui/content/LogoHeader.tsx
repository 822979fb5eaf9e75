import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Column } from "../layout/Flex";
import { AppLogo } from "./AppLogo";
import { Text } from "./Text";

interface LogoHeaderProps {
  title: string;
  subtitle: string;
  titleVariant?: "title" | "headline";
  style?: StyleProp<ViewStyle>;
}

/** The heading of a screen that has no navigation header. */
export function LogoHeader({ title, subtitle, titleVariant = "title", style }: LogoHeaderProps): ReactElement {
  return (
    <Column gap="gutter" justify="center" style={style}>
      <AppLogo />
      <Column gap="xs">
        <Text role="heading" variant={titleVariant} align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {subtitle}
        </Text>
      </Column>
    </Column>
  );
}
