import type { Property } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { formatTimeAgo, useHotelNow } from "@/lib/time";
import { Card, Column, IconHalo, Text } from "@/lib/ui";
import { getGatewayStatus } from "./gateway-status";

function formatExplanation({ gatewayId, isGatewayConnected, gatewayLastSeenAt }: Property, now: string): string {
  if (gatewayId === null) {
    return "The gateway is a small computer at the hotel that talks to your locks. Keycodes need one.";
  }
  if (isGatewayConnected) {
    return "Keycodes and commands reach the hotel at once.";
  }
  if (gatewayLastSeenAt === null) {
    return "Paired, but it hasn't connected yet. Start the gateway program.";
  }
  return `Last seen ${formatTimeAgo(gatewayLastSeenAt, now)}. Check its power and internet connection.`;
}

export function GatewayStatusCard({ property }: { property: Property }): ReactElement {
  const now = useHotelNow();
  const { label, tone } = getGatewayStatus(property);
  return (
    <Card>
      <Column align="center">
        <IconHalo icon="git-network-outline" tone={property.gatewayId === null ? undefined : tone} />
        <Column gap="xs">
          <Text role="status" variant="title" align="center">
            {label}
          </Text>
          <Text color="muted" align="center">
            {formatExplanation(property, now)}
          </Text>
        </Column>
      </Column>
    </Card>
  );
}
