import type { Grant, Stay } from "@innlatch/contracts";
import { formatRoomName } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "@/lib/api";
import { SPACING } from "@/lib/theme";
import { ConfirmSheet, ErrorNotice, ListRow, Switch, useIsNarrow, type IconName } from "@/lib/ui";
import { describeGrants } from "./grant-text";
import { useGrantContext } from "./use-grant-context";
import { useGrantMutation } from "./use-grant-mutation";

interface GrantRowProps {
  stay: Stay;
  /** One device, or all the devices of an amenity. The switch is on while any of them is allowed. */
  grants: Grant[];
  title: string;
  icon: IconName;
  /** Names the row and its switch where the title alone is ambiguous. */
  label?: string;
  expansion?: { isExpanded: boolean; onToggle: () => void };
}

function formatLockoutWarning({ guestName, roomName, status }: Stay): string {
  const consequence = `${guestName}'s keycodes will stop opening the door of ${formatRoomName(roomName)}`;
  return `${consequence}${status === "booked" ? " from check-in" : ""}. Switching it on again restores the same digits.`;
}

export function GrantRow({ stay, grants, title, icon, label = title, expansion }: GrantRowProps): ReactElement {
  const { status, problemTone, details } = describeGrants(grants, useGrantContext(stay));
  const mutation = useGrantMutation(stay.id, grants);
  const isNarrow = useIsNarrow();
  const [isConfirming, setIsConfirming] = useState(false);
  const isAllowed = mutation.isPending ? mutation.variables : grants.some((grant) => grant.allowed);
  const isRoomDoor = grants.some((grant) => grant.deviceType === "lock" && grant.spaceKind === "room");
  // A request whose response was lost may still have been applied.
  const hasFailed = mutation.isError && mutation.variables !== isAllowed;

  function changeAccess(allowed: boolean): void {
    if (isRoomDoor && !allowed) {
      setIsConfirming(true);
    } else {
      mutation.mutate(allowed);
    }
  }

  function confirmLockout(): void {
    setIsConfirming(false);
    mutation.mutate(false);
  }

  return (
    <View role="group" aria-label={label}>
      <ListRow
        icon={isNarrow ? undefined : icon}
        tone={problemTone ?? (isAllowed ? "primary" : "neutral")}
        title={title}
        subtitle={status}
        subtitleColor={problemTone}
        details={expansion?.isExpanded ? undefined : details}
        trailingIcon={expansion && (expansion.isExpanded ? "chevron-up" : "chevron-down")}
        accessibility={{ "aria-expanded": expansion?.isExpanded }}
        onPress={expansion?.onToggle}
        control={
          <Switch label={label} value={isAllowed} isLoading={mutation.isPending} isWrite onChange={changeAccess} />
        }
      />
      {hasFailed && (
        <View style={styles.error}>
          <ErrorNotice
            message={`Couldn't switch this ${mutation.variables ? "on" : "off"}. ${getErrorMessage(mutation.error)}`}
          />
        </View>
      )}
      {isRoomDoor && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title="Switch off the guest's own door?"
          message={formatLockoutWarning(stay)}
          confirm={{ label: "Switch off", onPress: confirmLockout }}
          isDestructive
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.gap },
});
