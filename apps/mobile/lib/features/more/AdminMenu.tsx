import { router } from "expo-router";
import type { ReactElement } from "react";
import { useDeletionRequests } from "@/lib/features/data-deletion/deletion-request-queries";
import { getGatewayStatus } from "@/lib/features/gateway/gateway-status";
import { summarizeStaff } from "@/lib/features/staff/member-text";
import { useMembers } from "@/lib/features/staff/staff-queries";
import { useProperty } from "@/lib/session";
import { MenuRow, RowGroup, SectionHeader, useIsNarrow } from "@/lib/ui";

export function AdminMenu(): ReactElement {
  const property = useProperty();
  const { data: members } = useMembers();
  const { data: deletionRequests = [] } = useDeletionRequests();
  const checkOutPrefix = useIsNarrow() ? "\nCheck-out" : " · check-out";
  const gatewayStatus = getGatewayStatus(property);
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
          subtitle={`Check-in ${property.standardCheckIn}${checkOutPrefix} ${property.checkOut}`}
          onPress={() => router.push("/property")}
        />
        <MenuRow
          icon="git-network-outline"
          title="Gateway"
          subtitle={gatewayStatus.label}
          tone={gatewayStatus.tone}
          onPress={() => router.push("/gateway")}
        />
      </RowGroup>
    </>
  );
}
