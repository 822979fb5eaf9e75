import type { Keycode, MessageLog } from "@innlatch/contracts";
import { MESSAGE_CHANNELS } from "@innlatch/domain";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { defineMessagesQuery } from "@/lib/features/messages/message-queries";
import { useStay } from "@/lib/features/stays/stay-queries";
import { goBack } from "@/lib/navigation/go-back";
import { useProperty } from "@/lib/session";
import { useHotelNow } from "@/lib/time";
import { Button, InlineNotice, QueryScreen, Screen, ScrollContent } from "@/lib/ui";
import { DeliveryStatusList } from "./DeliveryStatusList";
import { useIssuedCode } from "./issued-code-store";
import { IssuedKeycodeHeader } from "./IssuedKeycodeHeader";
import { defineKeycodeQuery } from "./keycode-queries";
import { isKeycodeActive } from "./keycode-state";
import { KeycodeRevealCard, REVEAL_DURATION_MS } from "./KeycodeRevealCard";
import { ResendKeycodeSheet } from "./ResendKeycodeSheet";
import { findRoomDoorNotice } from "./room-door-notice";
import { useRoomAccessNotice } from "./use-room-access-notice";

/** An imminent result is polled, so that it never depends on the stream. */
const POLL_INTERVAL_MS = 1000;

function isAwaitingOnlineLock(keycode: Keycode | undefined): boolean {
  return keycode?.lockSyncs.some(({ status, isDeviceOnline }) => status === "pending" && isDeviceOnline) ?? false;
}

function isAwaitingMessage(keycode: Keycode, messages: readonly MessageLog[] = []): boolean {
  return messages.some(({ keycodeId, status }) => keycodeId === keycode.id && status === "queued");
}

function useIsRevealFinished(): boolean {
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsFinished(true), REVEAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isFinished;
}

function IssuedKeycodeContent({ keycode, code }: { keycode: Keycode; code: string | undefined }): ReactElement {
  const now = useHotelNow();
  const { isGatewayConnected } = useProperty();
  const stay = useStay(keycode.stayId).data;
  const { data: stayMessages = [] } = useApiQuery({
    ...defineMessagesQuery(keycode.stayId),
    staleTime: 0,
    refetchInterval: ({ state }) => (isAwaitingMessage(keycode, state.data) ? POLL_INTERVAL_MS : false),
  });
  const [isResendOpen, setIsResendOpen] = useState(false);
  // Done has the position of the button that issued the code, so a double tap would dismiss the code unseen.
  const isRevealFinished = useIsRevealFinished();

  const messages = MESSAGE_CHANNELS.flatMap((channel) =>
    stayMessages.filter((message) => message.keycodeId === keycode.id && message.channel === channel),
  );
  const doorNotice = useRoomAccessNotice(keycode) ?? findRoomDoorNotice({ keycode, isGatewayConnected, now });
  const shouldOfferResend = code === undefined && isKeycodeActive(keycode, now);
  const resendAction = { label: "Resend", isWrite: true, isDisabled: !stay, onPress: () => setIsResendOpen(true) };
  const footer = (
    <>
      {shouldOfferResend && <Button icon="refresh" {...resendAction} />}
      <Button
        label="Done"
        variant={shouldOfferResend ? "neutral" : "primary"}
        isDisabled={!isRevealFinished}
        onPress={goBack}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollContent>
        <IssuedKeycodeHeader hasCode={code !== undefined} problemTone={doorNotice?.tone} />
        <KeycodeRevealCard keycode={keycode} code={code} stay={stay} />
        {doorNotice && <InlineNotice {...doorNotice} />}
        {code !== undefined && <InlineNotice icon="eye-off-outline" message="You will only see this code once." />}
        {shouldOfferResend && (
          <InlineNotice message="This code can't be shown again. Resend replaces it with a new one." />
        )}
        {code !== undefined && messages.some((message) => message.isResendable) && (
          <InlineNotice
            tone="danger"
            message="A message wasn't sent. Give the guest the code now, or resend."
            action={resendAction}
          />
        )}
        <DeliveryStatusList keycode={keycode} messages={messages} stay={stay} />
      </ScrollContent>
      {stay && (
        <ResendKeycodeSheet
          stay={stay}
          keycode={isResendOpen ? keycode : null}
          onClose={() => setIsResendOpen(false)}
          shouldReplaceScreen
        />
      )}
    </Screen>
  );
}

export function IssuedKeycodeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isGatewayConnected } = useProperty();
  const code = useIssuedCode(id);
  const query = useApiQuery({
    ...defineKeycodeQuery(id),
    staleTime: 0,
    refetchInterval: ({ state }) => (isGatewayConnected && isAwaitingOnlineLock(state.data) ? POLL_INTERVAL_MS : false),
  });

  return (
    <QueryScreen title="Keycode" isModal query={query}>
      {(keycode) => <IssuedKeycodeContent keycode={keycode} code={code} />}
    </QueryScreen>
  );
}
