import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from "@/lib/theme";
import { Icon } from "../content/Icon";
import { Text } from "../content/Text";
import { Touchable } from "../controls/Touchable";
import { Row } from "../layout/Flex";
import { Screen, type ScreenProps } from "./Screen";

interface TitleCaptionProps {
  label: string;
  accessibleName?: string;
  /** Adds a chevron and makes the caption a button. */
  onPress?: () => void;
}

interface TabScreenProps extends ScreenProps {
  title: string;
  /** A line above the title, such as the property's name. */
  caption?: TitleCaptionProps;
  /** IconButtons of the "surface" or "primary" variant. */
  actions?: ReactNode;
}

function TitleCaption({ label, accessibleName, onPress }: TitleCaptionProps): ReactElement {
  const text = (
    <Text variant="caption" color="muted" numberOfLines={1} style={styles.captionText}>
      {label}
    </Text>
  );
  if (!onPress) {
    return text;
  }
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.captionButton}>
      {text}
      <Icon name="chevron-down" size="xs" color="muted" />
    </Touchable>
  );
}

export function TabScreen({ title, caption, actions, ...screenProps }: TabScreenProps): ReactElement {
  const header = (
    <Row style={styles.header}>
      <View style={styles.titles}>
        {caption && <TitleCaption {...caption} />}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {actions}
    </Row>
  );
  return <Screen hasTabBar header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  captionText: { flexShrink: 1 },
  // The touch area extends over the title, so that the caption takes only the height of its text.
  captionButton: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingVertical: (MIN_TOUCH_SIZE - TYPOGRAPHY.caption.lineHeight) / 2,
    marginVertical: (TYPOGRAPHY.caption.lineHeight - MIN_TOUCH_SIZE) / 2,
  },
});
