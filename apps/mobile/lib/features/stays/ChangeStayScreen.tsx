import type { CreateStayBody, Keycode, Stay, StayDetail } from "@innlatch/contracts";
import { hasStayEnded } from "@innlatch/domain";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { apiClient } from "@/lib/api";
import { ResendKeycodeSheet } from "@/lib/features/keycodes/ResendKeycodeSheet";
import { goBack } from "@/lib/navigation/go-back";
import { formatDateRange } from "@/lib/time";
import {
  ConfirmSheet,
  EmptyState,
  FormScreen,
  InlineNotice,
  ListRow,
  QueryScreen,
  RoomBadge,
  RowGroup,
  runAfterSheetsClose,
  ScrollContent,
  SectionHeader,
  StackScreen,
} from "@/lib/ui";
import { GuestFields } from "./GuestFields";
import { RoomConflictNotice } from "./RoomConflictNotice";
import { RoomField } from "./RoomField";
import { getStayChanges, isSentToReplacedRecipient, toStayFormValues } from "./stay-changes";
import { useStay } from "./stay-queries";
import { STAY_STATUS_LABELS } from "./stay-state";
import { StayDateFields } from "./StayDateFields";
import { useActiveKeycodes } from "./use-active-keycodes";
import { useChangePreview } from "./use-change-preview";
import { useStayForm } from "./use-stay-form";

const TITLE = "Change stay";

function ChangeStayForm({ stay }: { stay: Stay }): ReactElement {
  // Edits are relative to the values that the form opened with, not to a later refetch.
  const [initialStay] = useState(stay);
  const defaultValues = toStayFormValues(initialStay);
  const [unconfirmedBody, setUnconfirmedBody] = useState<CreateStayBody | null>(null);
  const activeKeycodes = useActiveKeycodes(stay.id);
  const [keycodeToResend, setKeycodeToResend] = useState<Keycode | null>(null);
  const { form, mutation, clearSaveError } = useStayForm({
    defaultValues,
    sendRequest: (body) => apiClient.patch<StayDetail>(`/stays/${stay.id}`, getStayChanges(initialStay, body)),
    successMessage: "Stay changed",
    onSaved(savedStay) {
      const keycode = activeKeycodes.find((candidate) => isSentToReplacedRecipient(candidate, initialStay, savedStay));
      if (keycode === undefined) {
        goBack();
      } else {
        setKeycodeToResend(keycode);
      }
    },
  });

  const [checkInAt, checkOutAt, roomId] = useWatch({
    control: form.control,
    name: ["checkInAt", "checkOutAt", "roomId"],
  });
  const scheduleChanges = getStayChanges(initialStay, { ...defaultValues, checkInAt, checkOutAt, roomId });
  const { interval, keycodeEffects } = useChangePreview(stay, scheduleChanges);
  const revocations = keycodeEffects.filter((effect) => effect.isRevocation);
  const submitForm = form.handleSubmit((body) =>
    revocations.length > 0 ? setUnconfirmedBody(body) : mutation.mutate(body),
  );

  function confirmRevocations(): void {
    setUnconfirmedBody(null);
    runAfterSheetsClose(() => unconfirmedBody && mutation.mutate(unconfirmedBody));
  }

  function closeResendSheet(): void {
    setKeycodeToResend(null);
    runAfterSheetsClose(goBack);
  }

  return (
    <FormScreen
      title={TITLE}
      mutation={mutation}
      isDirty={form.formState.isDirty}
      errorMessage={form.formState.errors.root?.message}
      footer={<RoomConflictNotice interval={interval} roomId={roomId} error={mutation.error} />}
      submit={{ label: "Save changes", isDisabled: !form.formState.isDirty, onPress: submitForm }}
    >
      <RowGroup>
        <ListRow
          leading={<RoomBadge name={stay.roomName} />}
          title={stay.guestName}
          subtitle={`${STAY_STATUS_LABELS[stay.status]} · ${formatDateRange(stay.checkInAt, stay.checkOutAt)}`}
        />
      </RowGroup>
      <StayDateFields form={form} status={stay.status} onChange={clearSaveError} />
      <RoomField form={form} interval={interval} onChange={clearSaveError} />
      {keycodeEffects.map(({ keycodeId, tone, message }) => (
        <InlineNotice key={keycodeId} tone={tone} icon="key-outline" message={message} />
      ))}
      <SectionHeader variant="overline" title="Guest details" />
      <GuestFields form={form} />
      <ConfirmSheet
        isOpen={unconfirmedBody !== null}
        onClose={() => setUnconfirmedBody(null)}
        title="Save and revoke?"
        message={revocations.map((effect) => effect.message).join(" ")}
        isDestructive
        confirm={{ label: "Save and revoke", onPress: confirmRevocations }}
        cancelLabel="Keep editing"
      />
      <ResendKeycodeSheet stay={mutation.data ?? stay} keycode={keycodeToResend} onClose={closeResendSheet}>
        <InlineNotice
          tone="warning"
          message="The current code went to the old number or address, so a stranger may have it."
        />
      </ResendKeycodeSheet>
    </FormScreen>
  );
}

function EndedStayScreen(): ReactElement {
  return (
    <StackScreen isModal title={TITLE}>
      <ScrollContent>
        <EmptyState
          icon="calendar-outline"
          title="This stay has ended"
          message="A stay can't be changed after check-out or cancellation."
        />
      </ScrollContent>
    </StackScreen>
  );
}

export function ChangeStayScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStay(id);
  return (
    <QueryScreen isModal title={TITLE} query={query}>
      {(stay) => (hasStayEnded(stay.status) ? <EndedStayScreen /> : <ChangeStayForm stay={stay} />)}
    </QueryScreen>
  );
}
