import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, use, useLayoutEffect, useRef, type ReactElement, type Ref, type RefObject } from "react";
import { View, type LayoutChangeEvent, type ViewProps } from "react-native";

const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/** A layout event can arrive after the list has shrunk, and FlashList throws when its index is out of range. */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const itemCountRef = use(ItemCountContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (index < itemCountRef.current) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList CellRendererComponent={ListCell} {...props} />
    </ItemCountContext>
  );
}
