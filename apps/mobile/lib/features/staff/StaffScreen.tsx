import type { DeletionRequest, PropertyMember, StayReference } from "@innlatch/contracts";
import { formatRoomName, hasStayEnded } from "@innlatch/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useDeletionRequests } from "@/lib/features/data-deletion/deletion-request-queries";
import { GuestErasureSheet } from "@/lib/features/data-deletion/GuestErasureSheet";
import { useMembership } from "@/lib/session";
import { formatTimeAgo, useHotelNow } from "@/lib/time";
import { Avatar, Button, EmptyState, ErrorState, GroupedList, ListRow, StackScreen, StatusPill } from "@/lib/ui";
import { getMemberGroup, getMemberPill, MEMBER_GROUPS } from "./member-text";
import { useMembers } from "./staff-queries";

const NO_STAFF_STATE = (
  <EmptyState
    icon="people-outline"
    title="Just you so far"
    message="Give everyone their own sign-in, so the history shows who did what."
  />
);

function openMember(memberId: string): void {
  router.push(`/staff/${memberId}`);
}

function sortMembers(members: readonly PropertyMember[]): PropertyMember[] {
  return MEMBER_GROUPS.flatMap((group) =>
    members
      .filter((member) => getMemberGroup(member) === group)
      .sort((first, second) => first.name.localeCompare(second.name)),
  );
}

function MemberRow({ member }: { member: PropertyMember }): ReactElement {
  const isSelf = useMembership().id === member.id;
  return (
    <ListRow
      leading={<Avatar name={member.name} tone={getMemberGroup(member) === "Active" ? "primary" : "neutral"} />}
      title={isSelf ? `${member.name} (you)` : member.name}
      subtitle={member.email ?? undefined}
      subtitleLineCount={1}
      trailing={<StatusPill {...getMemberPill(member)} />}
      onPress={() => openMember(member.id)}
    />
  );
}

function DeletionRequestRow({ request, onPress }: { request: DeletionRequest; onPress: () => void }): ReactElement {
  const now = useHotelNow();
  const { stay } = request;
  const subject = stay === null ? "Staff member" : `Guest · ${formatRoomName(stay.roomName)}`;
  const isReady = stay === null || hasStayEnded(stay.status);
  return (
    <ListRow
      icon="shield-outline"
      tone={isReady ? "warning" : "neutral"}
      title={request.name}
      subtitle={`${subject} · ${formatTimeAgo(request.requestedAt, now)}`}
      trailing={
        isReady ? <StatusPill label="Confirm" tone="warning" /> : <StatusPill label="After stay" tone="neutral" />
      }
      onPress={onPress}
    />
  );
}

export function StaffScreen(): ReactElement {
  const membersQuery = useMembers();
  const requestsQuery = useDeletionRequests();
  const [selectedStay, setSelectedStay] = useState<StayReference | null>(null);
  const { data: members } = membersQuery;
  const { data: requests = [] } = requestsQuery;

  function renderItem(item: DeletionRequest | PropertyMember): ReactElement {
    if ("role" in item) {
      return <MemberRow member={item} />;
    }
    return (
      <DeletionRequestRow
        request={item}
        onPress={() => (item.stay ? setSelectedStay(item.stay) : openMember(item.id))}
      />
    );
  }

  return (
    <StackScreen
      title="Staff"
      footer={<Button label="Invite staff" icon="add" isWrite onPress={() => router.push("/staff/new")} />}
    >
      <GroupedList
        query={membersQuery}
        items={members && [...requests, ...sortMembers(members)]}
        getKey={(item) => ("role" in item ? item.id : `request-${item.id}`)}
        getGroupTitle={(item) => ("role" in item ? getMemberGroup(item) : "Data deletion requests")}
        renderItem={renderItem}
        header={
          members &&
          requestsQuery.isLoadingError && (
            <ErrorState isCompact error={requestsQuery.error} onRetry={requestsQuery.refetch} />
          )
        }
        empty={NO_STAFF_STATE}
        footer={members?.length === 1 && NO_STAFF_STATE}
      />
      <GuestErasureSheet stay={selectedStay} onClose={() => setSelectedStay(null)} />
    </StackScreen>
  );
}
