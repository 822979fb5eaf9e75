import type { Keycode, Stay } from "@innlatch/contracts";
import { hasStayEnded, MAX_ACTIVE_KEYCODES_PER_STAY } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { defineStayWarningsQuery } from "@/lib/features/stays/stay-queries";
import { useHotelNow } from "@/lib/time";
import { Card, EmptyState, QueryContent, SectionHeader, SkeletonShape } from "@/lib/ui";
import { EndedKeycodeList } from "./EndedKeycodeList";
import { openIssueKeycode } from "./keycode-navigation";
import { defineKeycodesQuery, findKeycode } from "./keycode-queries";
import { isKeycodeRemoved } from "./keycode-state";
import { KeycodeCard } from "./KeycodeCard";
import { ResendKeycodeSheet } from "./ResendKeycodeSheet";
import { RevokeKeycodeSheet } from "./RevokeKeycodeSheet";
import { useActiveKeycodes } from "./use-active-keycodes";

const SKELETON = (
  <Card>
    <SkeletonShape shape="title" width="30%" />
    <SkeletonShape width="70%" />
    <SkeletonShape width="45%" />
    <SkeletonShape shape="button" />
  </Card>
);

export function KeycodesSection({ stay }: { stay: Stay }): ReactElement | null {
  const now = useHotelNow();
  const query = useApiQuery(defineKeycodesQuery(stay.id));
  const activeCount = useActiveKeycodes(stay.id).length;
  const warnings = useApiQuery({ ...defineStayWarningsQuery(stay.id), enabled: activeCount > 0 }).data;
  const [resendKeycodeId, setResendKeycodeId] = useState<string | null>(null);
  const [revokeKeycodeId, setRevokeKeycodeId] = useState<string | null>(null);
  const isEmpty = query.data?.length === 0;
  const hasEnded = hasStayEnded(stay.status);
  const issueAction = { label: "Issue keycode", isWrite: true, onPress: () => openIssueKeycode(stay.id) };

  if (hasEnded && isEmpty) {
    return null;
  }

  function renderKeycodes(keycodes: Keycode[]): ReactElement {
    if (keycodes.length === 0) {
      return (
        <EmptyState
          icon="key-outline"
          title="No keycode yet"
          message="The guest needs one to open the door."
          action={{ ...issueAction, icon: "key" }}
          isCompact
        />
      );
    }
    return (
      <>
        {keycodes
          .filter((keycode) => !isKeycodeRemoved(keycode, now))
          .map((keycode) => (
            <KeycodeCard
              key={keycode.id}
              keycode={keycode}
              isMisdirected={warnings?.misdirectedKeycodeIds.includes(keycode.id) ?? false}
              onResend={() => setResendKeycodeId(keycode.id)}
              onRevoke={() => setRevokeKeycodeId(keycode.id)}
            />
          ))}
        <EndedKeycodeList keycodes={keycodes.filter((keycode) => isKeycodeRemoved(keycode, now))} />
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title="Keycodes"
        detail={activeCount > 0 ? `${activeCount} of ${MAX_ACTIVE_KEYCODES_PER_STAY}` : undefined}
        action={hasEnded || isEmpty ? undefined : issueAction}
      />
      <QueryContent query={query} skeleton={SKELETON} isCompact>
        {renderKeycodes}
      </QueryContent>
      <ResendKeycodeSheet
        stay={stay}
        keycode={findKeycode(query.data, resendKeycodeId)}
        onClose={() => setResendKeycodeId(null)}
      />
      <RevokeKeycodeSheet
        stay={stay}
        keycode={findKeycode(query.data, revokeKeycodeId)}
        onClose={() => setRevokeKeycodeId(null)}
      />
    </>
  );
}
