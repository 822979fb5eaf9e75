import type { Property } from "@innlatch/contracts";
import type { Pill } from "@/lib/ui";

export function getGatewayStatus({ gatewayId, isGatewayConnected, gatewayLastSeenAt }: Property): Pill {
  if (gatewayId === null) {
    return { label: "Not paired", tone: "warning" };
  }
  if (isGatewayConnected) {
    return { label: "Connected", tone: "success" };
  }
  return gatewayLastSeenAt === null ? { label: "Not started", tone: "warning" } : { label: "Offline", tone: "danger" };
}
