import type { Property } from "@innlatch/contracts";
import type { Pill } from "@/lib/ui";

export function getGatewayStatus({ gatewayId, isGatewayConnected }: Property): Pill {
  if (gatewayId === null) {
    return { label: "Not paired", tone: "warning" };
  }
  return isGatewayConnected ? { label: "Connected", tone: "success" } : { label: "Offline", tone: "danger" };
}
