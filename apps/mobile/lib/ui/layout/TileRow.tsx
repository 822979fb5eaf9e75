import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Row, type Gap } from "./Flex";

const MIN_TILE_WIDTH = 130;

/** Lays out tiles or buttons in equal columns, and stacks them when the text would no longer fit. */
export function TileRow({ children, gap = "gap" }: { children: ReactNode; gap?: Gap }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_TILE_WIDTH * fontScale }];
  return (
    <Row gap={gap} align="stretch" isWrapping>
      {Children.map(children, (child) => (child === null ? null : <View style={cellStyle}>{child}</View>))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
});
