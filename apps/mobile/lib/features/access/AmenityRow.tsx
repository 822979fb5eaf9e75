import type { Grant, Stay } from "@innlatch/contracts";
import { formatDeviceName } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { getDeviceIcon } from "@/lib/features/devices/device-appearance";
import { getSpaceIcon } from "@/lib/features/spaces/space-icon";
import { DURATION_MS, RADIUS, SPACING, useTheme } from "@/lib/theme";
import { GrantRow } from "./GrantRow";

interface AmenityRowProps {
  stay: Stay;
  name: string;
  grants: Grant[];
}

/** One switch for a common area. An area with several devices expands to a switch for each. */
export function AmenityRow({ stay, name, grants }: AmenityRowProps): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const expansion = grants.length > 1 ? { isExpanded, onToggle: () => setIsExpanded(!isExpanded) } : undefined;

  return (
    <>
      <GrantRow
        stay={stay}
        grants={grants}
        title={name}
        icon={getSpaceIcon({ name, kind: "common" })}
        expansion={expansion}
      />
      {expansion?.isExpanded && (
        <Animated.View
          entering={FadeIn.duration(DURATION_MS.fast)}
          style={[styles.devices, { backgroundColor: colors.background }]}
        >
          {grants.map((grant) => (
            <GrantRow
              key={grant.deviceId}
              stay={stay}
              grants={[grant]}
              title={grant.deviceName}
              label={formatDeviceName({ ...grant, name: grant.deviceName })}
              icon={getDeviceIcon(grant.deviceType)}
            />
          ))}
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  devices: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm, borderRadius: RADIUS.input },
});
