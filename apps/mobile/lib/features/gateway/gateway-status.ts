import type { Property } from "@innlatch/contracts";
import type { Tone } from "@/lib/theme";

export function getGatewayStatus({ gatewayId, isGatewayConnected }: Property): { label: string; tone: Tone } {
  if (gatewayId === null) {
    return { label: "Not paired", tone: "warning" };
  }
  return isGatewayConnected ? { label: "Connected", tone: "success" } : { label: "Offline", tone: "danger" };
}
