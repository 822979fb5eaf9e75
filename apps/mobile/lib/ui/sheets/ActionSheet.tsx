import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/lib/theme";
import type { IconName } from "../content/Icon";
import type { DisabledProps } from "../controls/use-is-disabled";
import { ListRow } from "../lists/ListRow";
import { BottomSheet } from "./BottomSheet";
import { runAfterSheetsClose } from "./sheet-queue";
import type { SheetProps } from "./SheetFrame";

interface SheetAction extends DisabledProps {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs after the sheet is gone, so it may navigate or open another sheet. */
  onPress: () => unknown;
}

interface ActionSheetProps extends SheetProps {
  /** `false` entries are skipped, which allows `condition && { … }`. */
  actions: readonly (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    runAfterSheetsClose(action.onPress);
  }

  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.rows}>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.isDestructive ? "danger" : "text"}
              subtitle={action.description}
              icon={action.icon}
              tone={action.isDestructive ? "danger" : "primary"}
              isDisabled={action.isDisabled}
              isWrite={action.isWrite}
              onPress={() => runAction(action)}
            />
          ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.card },
});
