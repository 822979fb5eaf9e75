import type { PropertyMember } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { openHistory } from "@/lib/features/history/history-navigation";
import { formatDayHeading, formatTimeAgo, useHotelNow } from "@/lib/time";
import {
  Column,
  EmailAddress,
  HeroCard,
  InlineNotice,
  ListRow,
  MenuRow,
  Row,
  RowGroup,
  StatusPill,
  Text,
  useIsNarrow,
  type IconName,
} from "@/lib/ui";
import type { MemberActionType } from "./member-actions";
import { describeInvitation, getMemberPill } from "./member-text";
import { RolePicker } from "./RolePicker";

interface MemberDetailsProps {
  member: PropertyMember;
  onAction: (type: MemberActionType) => void;
}

interface ActionRow {
  type: MemberActionType;
  title: string;
  icon: IconName;
  tone: "primary" | "danger";
  isAvailable: (member: PropertyMember) => boolean;
}

const ACTION_ROWS: ActionRow[] = [
  {
    type: "resend",
    title: "Resend invitation",
    icon: "paper-plane-outline",
    tone: "primary",
    isAvailable: ({ active, invitation }) => active && invitation !== null,
  },
  {
    type: "reactivate",
    title: "Reactivate",
    icon: "person-add-outline",
    tone: "primary",
    isAvailable: ({ active }) => !active,
  },
  {
    type: "cancel",
    title: "Cancel invitation",
    icon: "close-circle-outline",
    tone: "danger",
    isAvailable: ({ invitation }) => invitation !== null,
  },
  {
    type: "deactivate",
    title: "Deactivate",
    icon: "person-remove-outline",
    tone: "danger",
    isAvailable: ({ active, invitation }) => active && invitation === null,
  },
  {
    type: "erase",
    title: "Erase personal data",
    icon: "trash-outline",
    tone: "danger",
    isAvailable: ({ active, invitation, deletionRequestedAt }) =>
      invitation === null && (!active || deletionRequestedAt !== null),
  },
];

export function MemberDetails({ member, onAction }: MemberDetailsProps): ReactElement {
  const now = useHotelNow();
  const isNarrow = useIsNarrow();
  const { joinedAt, invitation, deletionRequestedAt } = member;
  return (
    <>
      <HeroCard gap="sm">
        <Row justify="space-between" isWrapping>
          <Text variant="overline" color="onHeroMuted">
            {joinedAt === null ? "Not joined yet" : `Joined ${formatDayHeading(joinedAt, now)}`}
          </Text>
          <StatusPill label={getMemberPill(member).label} tone="onHero" />
        </Row>
        <Column gap="xxs">
          <Text role="heading" aria-level={2} variant={isNarrow ? "subtitle" : "title"} color="onHero">
            {member.name}
          </Text>
          {member.email !== null && <EmailAddress email={member.email} color="onHeroMuted" />}
        </Column>
      </HeroCard>
      {invitation !== null && member.active && <InlineNotice {...describeInvitation(invitation)} />}
      {deletionRequestedAt !== null && (
        <InlineNotice
          tone="warning"
          message={`Asked for data deletion ${formatTimeAgo(deletionRequestedAt, now)}. Nothing is erased until an admin confirms.`}
          action={{ label: "Confirm", isWrite: true, onPress: () => onAction("erase") }}
        />
      )}
      <RolePicker isWrite value={member.role} onChange={(role) => onAction(`make_${role}`)} />
      <RowGroup>
        {joinedAt !== null && (
          <MenuRow
            icon="time-outline"
            title="History"
            subtitle="Doors, keycodes and changes"
            onPress={() => openHistory({ actorId: member.id })}
          />
        )}
        {ACTION_ROWS.filter((row) => row.isAvailable(member)).map(({ type, title, icon, tone }) => (
          <ListRow
            key={type}
            icon={icon}
            tone={tone}
            title={title}
            titleColor={tone}
            isWrite
            onPress={() => onAction(type)}
          />
        ))}
      </RowGroup>
    </>
  );
}
