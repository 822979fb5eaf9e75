import type { PairingToken } from "@innlatch/contracts";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import { apiClient, useApiMutation, useApiQuery } from "@/lib/api";
import { openNewDevice } from "@/lib/features/devices/device-navigation";
import { defineDiscoveredDevicesQuery } from "@/lib/features/devices/device-queries";
import { useIsAdmin, useProperty } from "@/lib/session";
import { formatCount } from "@/lib/text";
import { isBefore, useHotelNow } from "@/lib/time";
import {
  Button,
  ConfirmSheet,
  InlineNotice,
  ListRow,
  MenuRow,
  RowGroup,
  runAfterSheetsClose,
  ScrollContent,
  SectionHeader,
  StackScreen,
} from "@/lib/ui";
import { GatewayStatusCard } from "./GatewayStatusCard";
import { PairingInstructions } from "./PairingInstructions";

function OutageEffects(): ReactElement {
  return (
    <>
      <SectionHeader title="Until it's back" />
      <RowGroup>
        <ListRow
          icon="key-outline"
          tone="success"
          title="Codes on the locks keep working"
          subtitle="They start and end on time as long as the gateway has power"
        />
        <ListRow
          icon="sync-outline"
          tone="warning"
          title="Changes wait"
          subtitle="New and revoked codes sync when it reconnects"
        />
        <ListRow
          icon="lock-closed-outline"
          tone="danger"
          title="Commands fail"
          subtitle="Use a key or master code to open a door"
        />
      </RowGroup>
    </>
  );
}

function GatewayActions({ isReplacing, onReplace }: { isReplacing: boolean; onReplace: () => void }): ReactElement {
  const { data: newDevices } = useApiQuery(defineDiscoveredDevicesQuery());
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  function confirmReplacement(): void {
    setIsConfirmationOpen(false);
    runAfterSheetsClose(onReplace);
  }

  return (
    <>
      <RowGroup>
        <MenuRow
          icon="radio-outline"
          title="Add devices"
          subtitle={
            newDevices?.length
              ? `${formatCount(newDevices.length, "new device")} found`
              : "Locks, lights and thermostats"
          }
          isWrite
          onPress={() => openNewDevice()}
        />
        <MenuRow
          icon="swap-horizontal-outline"
          title="Replace gateway"
          subtitle={isReplacing ? "Getting a pairing code…" : "Pair another computer"}
          isWrite
          isDisabled={isReplacing}
          onPress={() => setIsConfirmationOpen(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirmationOpen}
        onClose={() => setIsConfirmationOpen(false)}
        title="Replace the gateway?"
        message="Switch the old one off first. Codes already on locks keep working. Codes that haven't started yet will be marked for you to resend."
        confirm={{ label: "Get a pairing code", onPress: confirmReplacement }}
      />
    </>
  );
}

/** A step inside the Gateway route. Back, Android's back button and the iOS swipe all end the step, not the route. */
function PairingScreen({ pairing, onBack }: { pairing: PairingToken; onBack: () => void }): ReactElement {
  usePreventRemove(true, onBack);
  return (
    <StackScreen title="Pair gateway" onBack={onBack}>
      <ScrollContent>
        <PairingInstructions pairing={pairing} />
      </ScrollContent>
    </StackScreen>
  );
}

export function GatewayScreen(): ReactElement {
  const property = useProperty();
  const isAdmin = useIsAdmin();
  const now = useHotelNow();
  // The variable is the gateway's id at the time of the request. Pairing is complete once the id differs.
  const tokenRequest = useApiMutation<PairingToken, string | null>({
    sendRequest: () => apiClient.post("/gateway/pairing-tokens"),
    invalidates: [],
  });
  const requestToken = (): void => tokenRequest.mutate(property.gatewayId);

  const unusedToken = tokenRequest.variables === property.gatewayId ? tokenRequest.data : undefined;
  const hasTokenExpired = unusedToken !== undefined && !isBefore(now, unusedToken.expiresAt);
  if (unusedToken !== undefined && !hasTokenExpired) {
    return <PairingScreen pairing={unusedToken} onBack={tokenRequest.reset} />;
  }

  const isPaired = property.gatewayId !== null;
  return (
    <StackScreen
      title="Gateway"
      footer={
        isAdmin &&
        !isPaired && <Button label="Pair gateway" isWrite isLoading={tokenRequest.isPending} onPress={requestToken} />
      }
    >
      <ScrollContent isRefreshable>
        {hasTokenExpired && <InlineNotice tone="warning" message="The pairing code expired before it was used." />}
        <GatewayStatusCard property={property} />
        {!property.isGatewayConnected && property.gatewayLastSeenAt !== null && <OutageEffects />}
        {isAdmin && isPaired && <GatewayActions isReplacing={tokenRequest.isPending} onReplace={requestToken} />}
      </ScrollContent>
    </StackScreen>
  );
}
