import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useMembership } from "@/lib/session";
import { EmptyState, QueryContent, ScrollContent, SkeletonRows, SkeletonShape, StackScreen } from "@/lib/ui";
import { describeMemberAction, type MemberAction } from "./member-actions";
import { MemberActionSheet } from "./MemberActionSheet";
import { MemberDetails } from "./MemberDetails";
import { useMembers } from "./staff-queries";

const SKELETON = (
  <>
    <SkeletonShape shape="hero" />
    <SkeletonRows rowCount={2} hasHeader />
  </>
);

export function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isSelf = useMembership().id === id;
  const query = useMembers();
  const member = query.data?.find((candidate) => candidate.id === id);
  const [action, setAction] = useState<MemberAction | null>(null);

  return (
    <StackScreen title="Staff member">
      <ScrollContent isRefreshable>
        <QueryContent query={query} skeleton={SKELETON}>
          {() =>
            member ? (
              <MemberDetails
                member={member}
                onAction={(type) => setAction(describeMemberAction(type, member, isSelf))}
              />
            ) : (
              <EmptyState icon="person-outline" title="Not on the staff list" message="This person has been removed." />
            )
          }
        </QueryContent>
      </ScrollContent>
      <MemberActionSheet action={action} onClose={() => setAction(null)} />
    </StackScreen>
  );
}
