import type { Property } from "@innlatch/contracts";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { summarizeStaff } from "@/lib/features/staff/member-text";
import { useDeletionRequests, useMembers } from "@/lib/features/staff/staff-queries";
import { useProperty } from "@/lib/session";
import type { Tone } from "@/lib/theme";
import { MenuRow, RowGroup, SectionHeader } from "@/lib/ui";

function describeGateway({ gatewayId, isGatewayConnected }: Property): { subtitle: string; tone: Tone } {
  if (gatewayId === null) {
    return { subtitle: "Not paired yet", tone: "warning" };
  }
  return isGatewayConnected ? { subtitle: "Connected", tone: "success" } : { subtitle: "Offline", tone: "danger" };
}

export function AdminMenu(): ReactElement {
  const property = useProperty();
  const { data: members } = useMembers();
  const { data: deletionRequests = [] } = useDeletionRequests();
  const staffSummary = members && summarizeStaff(members, deletionRequests.length);

  return (
    <>
      <SectionHeader variant="overline" title="Admin" />
      <RowGroup>
        <MenuRow
          icon="people-outline"
          tone={staffSummary?.needsAttention ? "warning" : "primary"}
          title="Staff"
          subtitle={staffSummary?.text ?? "Invitations and roles"}
          onPress={() => router.push("/staff")}
        />
        <MenuRow
          icon="chatbubbles-outline"
          title="Templates"
          subtitle="Messages to guests"
          onPress={() => router.push("/templates")}
        />
        <MenuRow
          icon="business-outline"
          title="Property"
          subtitle={`Check-in ${property.standardCheckIn} · check-out ${property.checkOut}`}
          onPress={() => router.push("/property")}
        />
        <MenuRow
          icon="git-network-outline"
          title="Gateway"
          {...describeGateway(property)}
          onPress={() => router.push("/gateway")}
        />
      </RowGroup>
    </>
  );
}
