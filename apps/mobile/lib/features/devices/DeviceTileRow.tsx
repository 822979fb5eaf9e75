import type { ReactElement } from "react";
import { View } from "react-native";
import { TileRow } from "@/lib/ui";
import type { DeviceGridRow } from "./device-grid-rows";
import { DeviceTile, DeviceTileSkeleton } from "./DeviceTile";

export function DeviceTileRow({ row: { first, second, isFirstOfSpace } }: { row: DeviceGridRow }): ReactElement {
  // A space's only tile takes the full width, or a list of locks would have an empty second column.
  if (isFirstOfSpace && !second) {
    return (
      <TileRow>
        <DeviceTile device={first} isFullWidth />
      </TileRow>
    );
  }
  return (
    <TileRow>
      <DeviceTile device={first} />
      {second ? <DeviceTile device={second} /> : <View />}
    </TileRow>
  );
}

export function DeviceTileRowSkeleton(): ReactElement {
  return (
    <TileRow>
      <DeviceTileSkeleton />
      <DeviceTileSkeleton />
    </TileRow>
  );
}
