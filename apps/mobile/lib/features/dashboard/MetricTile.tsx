import type { DeviceFilter } from "@innlatch/contracts";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import type { Tone } from "@/lib/theme";
import { Card, Column, Icon, IconBadge, Row, Text, type IconName } from "@/lib/ui";

interface MetricProps {
  value: number | string;
  unit?: string;
  label: string;
}

interface MetricTileProps extends MetricProps {
  icon: IconName;
  tone: Tone;
  /** The filter of the Devices list that the tile opens. */
  filter: DeviceFilter;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function Metric({ value, unit, label }: MetricProps): ReactElement {
  return (
    <Column gap="none">
      <Row gap="xs" align="baseline" isWrapping>
        <Text variant="title" isTabular>
          {value}
        </Text>
        {unit !== undefined && (
          <Text variant="captionMedium" color="muted">
            {unit}
          </Text>
        )}
      </Row>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Column>
  );
}

export function MetricTile({ icon, tone, filter, accessory, ...metric }: MetricTileProps): ReactElement {
  return (
    <Card variant="tile" gap="sm" onPress={() => router.navigate(`/devices?filter=${filter}`)}>
      <Row justify="space-between">
        <IconBadge icon={icon} tone={tone} />
        {accessory ?? <Icon name="chevron-forward" size="button" color="muted" />}
      </Row>
      <Metric {...metric} />
    </Card>
  );
}
