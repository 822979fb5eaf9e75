import type { Keycode, Stay, StayDetail } from "@innlatch/contracts";
import { hasStayEnded } from "@innlatch/domain";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { apiClient } from "@/lib/api";
import { ResendKeycodeSheet } from "@/lib/features/keycodes/ResendKeycodeSheet";
import { useActiveKeycodes } from "@/lib/features/keycodes/use-active-keycodes";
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
import type { ChangeConfirmation } from "./change-confirmation";
import { GuestFields } from "./GuestFields";
import { RoomConflictNotice } from "./RoomConflictNotice";
import { RoomField } from "./RoomField";
import {
  formatMisdirectedKeycodeWarning,
  getStayChanges,
  isSentToReplacedRecipient,
  toStayFormValues,
} from "./stay-changes";
import { useStay } from "./stay-queries";
import { STAY_STATUS_LABELS } from "./stay-state";
import { StayDateFields } from "./StayDateFields";
import { useChangePreview } from "./use-change-preview";
import { useStayForm } from "./use-stay-form";
import { VacatedRoomNotice } from "./VacatedRoomNotice";

const TITLE = "Change stay";

function ChangeStayForm({ stay }: { stay: Stay }): ReactElement {
  // A refetch can put the saved phone number or address in `stay` before onSaved runs.
  const [initialStay] = useState(stay);
  const defaultValues = toStayFormValues(stay);
  const [openConfirmation, setOpenConfirmation] = useState<ChangeConfirmation | null>(null);
  const activeKeycodes = useActiveKeycodes(stay.id);
  const [misdirectedKeycodes, setMisdirectedKeycodes] = useState<Keycode[]>([]);
  const { form, mutation, clearSaveError } = useStayForm({
    defaultValues,
    shouldFollowDefaults: true,
    sendRequest: (body) => apiClient.patch<StayDetail>(`/stays/${stay.id}`, getStayChanges(stay, body)),
    successMessage: "Stay changed",
    onSaved(savedStay) {
      const keycodes = activeKeycodes.filter((keycode) => isSentToReplacedRecipient(keycode, initialStay, savedStay));
      if (keycodes.length === 0) {
        goBack();
      } else {
        setMisdirectedKeycodes(keycodes);
      }
    },
  });

  const [checkInAt, checkOutAt, roomId] = useWatch({
    control: form.control,
    name: ["checkInAt", "checkOutAt", "roomId"],
  });
  const scheduleChanges = getStayChanges(stay, { ...defaultValues, checkInAt, checkOutAt, roomId });
  const { interval, keycodeEffects, confirmation } = useChangePreview(stay, scheduleChanges);
  const submitForm = form.handleSubmit((body) =>
    confirmation ? setOpenConfirmation(confirmation) : mutation.mutate(body),
  );

  function confirmChanges(): void {
    setOpenConfirmation(null);
    // The form is read again, because its unedited fields may have followed a concurrent change meanwhile.
    const saveForm = form.handleSubmit((body) => mutation.mutate(body));
    runAfterSheetsClose(() => void saveForm());
  }

  function closeResendSheet(): void {
    setMisdirectedKeycodes([]);
    runAfterSheetsClose(goBack);
  }

  return (
    <FormScreen
      title={TITLE}
      mutation={mutation}
      isDirty={form.formState.isDirty}
      errorMessage={form.formState.errors.root?.message}
      footer={
        <>
          <RoomConflictNotice interval={interval} roomId={roomId} error={mutation.error} />
          {roomId !== stay.roomId && <VacatedRoomNotice interval={interval} roomId={roomId} />}
        </>
      }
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
        isOpen={openConfirmation !== null}
        onClose={() => setOpenConfirmation(null)}
        title={openConfirmation?.title ?? ""}
        message={openConfirmation?.message ?? ""}
        isDestructive={openConfirmation?.isDestructive}
        confirm={{ label: openConfirmation?.confirmLabel ?? "", onPress: confirmChanges }}
        cancelLabel="Keep editing"
      />
      <ResendKeycodeSheet
        stay={mutation.data ?? stay}
        keycode={misdirectedKeycodes[0] ?? null}
        onClose={closeResendSheet}
      >
        <InlineNotice tone="warning" message={formatMisdirectedKeycodeWarning(misdirectedKeycodes.length)} />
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
          action={{ label: "Go back", onPress: goBack }}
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
