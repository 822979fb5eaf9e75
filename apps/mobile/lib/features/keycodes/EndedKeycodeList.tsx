import type { Keycode } from "@innlatch/contracts";
import { formatMaskedKeycode, MAX_ACTIVE_KEYCODES_PER_STAY } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { formatCount } from "@/lib/text";
import { useHotelNow } from "@/lib/time";
import { ListRow, RowGroup, StatusPill } from "@/lib/ui";
import { formatKeycodeValidity, getKeycodeState, KEYCODE_STATE_PILLS } from "./keycode-state";

/** Keycodes that no lock holds. The collapsed list has room for all those that one check-out revokes. */
export function EndedKeycodeList({ keycodes }: { keycodes: readonly Keycode[] }): ReactElement | null {
  const now = useHotelNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleKeycodes = isExpanded ? keycodes : keycodes.slice(0, MAX_ACTIVE_KEYCODES_PER_STAY);
  const hiddenCount = keycodes.length - visibleKeycodes.length;

  if (keycodes.length === 0) {
    return null;
  }
  return (
    <RowGroup label="Ended keycodes">
      {visibleKeycodes.map((keycode) => (
        <ListRow
          key={keycode.id}
          icon="key-outline"
          tone="neutral"
          title={formatMaskedKeycode(keycode.last2)}
          subtitle={formatKeycodeValidity(keycode, now)}
          trailing={<StatusPill {...KEYCODE_STATE_PILLS[getKeycodeState(keycode, now)]} />}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show ${formatCount(hiddenCount, "older keycode")}`}
          titleColor="primary"
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
