import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { goBack } from "@/lib/navigation/go-back";
import { MIN_TOUCH_SIZE, SPACING } from "@/lib/theme";
import { Text } from "../content/Text";
import { IconButton } from "../controls/IconButton";
import { Row } from "../layout/Flex";
import { Screen, type ScreenProps } from "./Screen";

export interface StackScreenProps extends ScreenProps {
  title: string;
  /** Plain IconButtons. */
  actions?: ReactNode;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  onBack?: () => void;
}

/** A pushed or modal screen, with a centred title between the back button and the actions. */
export function StackScreen({
  title,
  actions,
  isModal,
  onBack = goBack,
  ...screenProps
}: StackScreenProps): ReactElement {
  const header = (
    <Row gap="xs" style={styles.header}>
      <IconButton icon={isModal ? "close" : "chevron-back"} label={isModal ? "Close" : "Back"} onPress={onBack} />
      <Text
        role="heading"
        variant="section"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <Row gap="none" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
  return <Screen header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.sm + SPACING.xxs, paddingVertical: SPACING.sm },
  title: { flex: 1, minWidth: 0 },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
