import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACING, useTheme } from "@/lib/theme";
import { SkeletonRows } from "../feedback/Skeleton";
import { SectionHeader } from "../layout/SectionHeader";
import { QueryList, type QueryListProps } from "./QueryList";
import { RowDivider } from "./RowGroup";

interface GroupedListProps<Item> extends QueryListProps<Item> {
  /** Consecutive items with the same title form one card under that overline. Omit it for a single card. */
  getGroupTitle?: (item: Item) => string;
}

interface GroupCellProps {
  title: string | undefined;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, so that a group of any length is virtualised row by row. */
function GroupCell({ title, isFirst, isLast, children }: GroupCellProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <View style={[styles.cell, isLast && styles.lastCell]}>
      {isFirst && title !== undefined && <SectionHeader variant="overline" title={title} />}
      <View style={[styles.slice, colorStyle, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
        {children}
        {!isLast && <RowDivider />}
      </View>
    </View>
  );
}

/** A QueryList whose rows are drawn as card-shaped groups. */
export function GroupedList<Item>({ getGroupTitle, renderItem, ...listProps }: GroupedListProps<Item>): ReactElement {
  const { items = [] } = listProps;

  function getTitleAt(index: number): string | undefined {
    const item = items[index];
    return item === undefined ? undefined : getGroupTitle?.(item);
  }

  function renderCell(item: Item, index: number): ReactElement {
    const title = getTitleAt(index);
    return (
      <GroupCell
        title={title}
        isFirst={index === 0 || getTitleAt(index - 1) !== title}
        isLast={index === items.length - 1 || getTitleAt(index + 1) !== title}
      >
        {renderItem(item, index)}
      </GroupCell>
    );
  }

  const skeleton = <SkeletonRows hasHeader={getGroupTitle !== undefined} />;
  return <QueryList skeleton={skeleton} hasItemGap={false} renderItem={renderCell} {...listProps} />;
}

const styles = StyleSheet.create({
  cell: { gap: SPACING.gap },
  lastCell: { paddingBottom: SPACING.gap },
  slice: { borderLeftWidth: SIZE.border, borderRightWidth: SIZE.border },
  firstSlice: { borderTopWidth: SIZE.border, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSlice: {
    borderBottomWidth: SIZE.border,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
