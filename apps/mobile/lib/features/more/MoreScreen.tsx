import type { Space } from "@innlatch/contracts";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { usePendingEarlyRequestCount } from "@/lib/features/early-requests/early-request-queries";
import { defineSpacesQuery } from "@/lib/features/spaces/space-queries";
import { openPropertyPicker, ROLE_LABELS, useAccount, useIsAdmin, useMembership } from "@/lib/session";
import { formatCount } from "@/lib/text";
import { Avatar, ListRow, MenuRow, RowGroup, ScrollContent, SectionHeader, TabScreen } from "@/lib/ui";
import { AdminMenu } from "./AdminMenu";

function summarizeSpaces(spaces: Space[]): string {
  if (spaces.length === 0) {
    return "No rooms yet";
  }
  const roomCount = spaces.filter((space) => space.kind === "room").length;
  const areaCount = spaces.length - roomCount;
  const roomText = formatCount(roomCount, "room");
  return areaCount > 0 ? `${roomText} · ${formatCount(areaCount, "area")}` : roomText;
}

function ProfileCard(): ReactElement {
  const { user, members } = useAccount();
  const { name, role, propertyName } = useMembership();
  const canSwitch = members.length > 1 || user.canCreateProperty;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} isProminent />}
        title={name}
        subtitle={`${ROLE_LABELS[role]} · ${propertyName}`}
        action={
          canSwitch ? { label: "Switch", accessibleName: "Switch property", onPress: openPropertyPicker } : undefined
        }
      />
    </RowGroup>
  );
}

export function MoreScreen(): ReactElement {
  const isAdmin = useIsAdmin();
  const pendingRequestCount = usePendingEarlyRequestCount();
  const { data: spaceSummary } = useApiQuery({ ...defineSpacesQuery(), select: summarizeSpaces });

  return (
    <TabScreen title="More">
      <ScrollContent isRefreshable>
        <ProfileCard />
        <SectionHeader variant="overline" title="Front desk" />
        <RowGroup>
          <MenuRow
            icon="alarm-outline"
            tone={pendingRequestCount > 0 ? "warning" : "primary"}
            title="Early check-in"
            subtitle={pendingRequestCount > 0 ? `${pendingRequestCount} waiting` : "Requests to arrive early"}
            onPress={() => router.push("/early-requests")}
          />
          <MenuRow
            icon="bed-outline"
            title="Rooms & areas"
            subtitle={spaceSummary ?? "Who is in and arriving"}
            onPress={() => router.push("/spaces")}
          />
        </RowGroup>
        {isAdmin && <AdminMenu />}
        <RowGroup>
          <MenuRow
            icon="settings-outline"
            tone="neutral"
            title="Settings"
            subtitle="Profile, alerts and data"
            onPress={() => router.push("/settings")}
          />
        </RowGroup>
      </ScrollContent>
    </TabScreen>
  );
}
