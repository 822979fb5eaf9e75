import type { ReactElement } from "react";
import { View } from "react-native";
import { TileRow } from "@/lib/ui";
import type { DeviceGridRow } from "./device-grid-rows";
import { DeviceTile } from "./DeviceTile";

export function DeviceTileRow({ row: { first, second } }: { row: DeviceGridRow }): ReactElement {
  return (
    <TileRow>
      <DeviceTile device={first} />
      {second ? <DeviceTile device={second} /> : <View />}
    </TileRow>
  );
}
