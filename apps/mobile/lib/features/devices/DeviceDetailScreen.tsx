import { formatDeviceName, type DeviceType } from "@innlatch/domain";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactElement } from "react";
import { DeviceAccessSection } from "@/lib/features/access/DeviceAccessSection";
import { RecentOperationsSection } from "@/lib/features/history/RecentOperationsSection";
import { Card, Column, QueryContent, ScrollContent, SkeletonRows, SkeletonShape, StackScreen } from "@/lib/ui";
import { useDevice } from "./device-queries";
import { DeviceMenu } from "./DeviceMenu";
import { DeviceOfflineNotice } from "./DeviceOfflineNotice";
import { DeviceReadings } from "./DeviceReadings";
import type { DeviceControlProps } from "./DeviceStatusCaption";
import { LockControl } from "./LockControl";
import { SwitchControl } from "./SwitchControl";
import { ThermostatControl } from "./ThermostatControl";

const CONTROLS_BY_TYPE: Record<DeviceType, ComponentType<DeviceControlProps>> = {
  lock: LockControl,
  thermostat: ThermostatControl,
  light: SwitchControl,
  ac: SwitchControl,
  socket: SwitchControl,
};

const SKELETON = (
  <>
    <Card gap="card">
      <Column align="center">
        <SkeletonShape shape="halo" />
        <SkeletonShape shape="title" width="35%" />
        <SkeletonShape width="60%" />
      </Column>
      <SkeletonShape shape="button" />
    </Card>
    <SkeletonRows rowCount={3} hasHeader />
  </>
);

function DeviceSections({ device, updatedAtMs }: DeviceControlProps): ReactElement {
  const Control = CONTROLS_BY_TYPE[device.type];
  return (
    <>
      <Control device={device} updatedAtMs={updatedAtMs} />
      <DeviceOfflineNotice device={device} />
      <DeviceReadings device={device} />
      <DeviceAccessSection device={device} />
      <RecentOperationsSection device={device} />
    </>
  );
}

export function DeviceDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDevice(id);
  return (
    <StackScreen
      title={query.data ? formatDeviceName(query.data) : "Device"}
      actions={query.data && <DeviceMenu device={query.data} />}
    >
      <ScrollContent isRefreshable>
        <QueryContent query={query} skeleton={SKELETON}>
          {(device) => <DeviceSections key={device.id} device={device} updatedAtMs={query.dataUpdatedAt} />}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
