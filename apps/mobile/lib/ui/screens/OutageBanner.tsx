import type { Property } from "@innlatch/contracts";
import { use, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "@/lib/api";
import { useLastUpdatedAt } from "@/lib/api/use-last-updated-at";
import { PropertyContext } from "@/lib/session/property-context";
import { SPACING } from "@/lib/theme";
import { formatShortDateTime, toHotelInstant, useHotelNow } from "@/lib/time";
import { InlineNotice } from "../feedback/InlineNotice";

function OfflineBanner({ message = "Offline · trying to reconnect" }: { message?: string }): ReactElement {
  return (
    <View style={styles.banner}>
      <InlineNotice tone="warning" icon="cloud-offline-outline" message={message} />
    </View>
  );
}

function LastUpdatedBanner({ property }: { property: Property }): ReactElement {
  const now = useHotelNow();
  const updatedAtMs = useLastUpdatedAt();
  if (updatedAtMs === null) {
    return <OfflineBanner />;
  }
  const updatedAt = formatShortDateTime(toHotelInstant(updatedAtMs, property.utcOffsetMinutes), now);
  return <OfflineBanner message={`Offline · last updated ${updatedAt}`} />;
}

/** Says that the phone is offline or, failing that, that the property's gateway is. */
export function OutageBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const property = use(PropertyContext);

  if (!isOnline) {
    return property === null ? <OfflineBanner /> : <LastUpdatedBanner property={property} />;
  }
  if (property === null || property.gatewayId === null || property.isGatewayConnected) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <InlineNotice
        role="status"
        tone="danger"
        icon="git-network-outline"
        message="Gateway offline · new codes won't work yet"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});
