import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { SIZE, SPACING } from "@/lib/theme";
import { Card } from "../layout/Card";

export function RowDivider(): ReactElement {
  return <Divider style={styles.divider} />;
}

/** A card with a divider between its direct children. For long lists, use GroupedList. */
export function RowGroup({ children, label }: { children: ReactNode; label?: string }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card label={label} gap="none" style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
  divider: { height: SIZE.border, marginHorizontal: SPACING.card },
});
