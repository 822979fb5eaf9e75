import { zodResolver } from "@hookform/resolvers/zod";
import {
  issueKeycodeBodySchema,
  type IssuedKeycode,
  type IssueKeycodeBody,
  type KeycodeOptions,
  type Stay,
} from "@innlatch/contracts";
import type { ReactElement } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { ApiError, setFormErrors, useApiMutation, useApiQuery, useIdempotentPost } from "@/lib/api";
import { defineMessagePreviewsQuery } from "@/lib/features/messages/message-queries";
import { MessagePreviewList } from "@/lib/features/messages/MessagePreviewList";
import { formatGuestPhone } from "@/lib/features/stays/guest-phone";
import { cacheStay } from "@/lib/features/stays/stay-queries";
import { EmptyState, FormScreen, ListRow, RoomBadge, RowGroup, ScrollContent, StackScreen } from "@/lib/ui";
import { getDefaultChannels, listAddressedChannels, listSendableChannels } from "./channel-choices";
import { ChannelPicker } from "./ChannelPicker";
import { openIssuedKeycode } from "./keycode-navigation";
import { KEYCODE_WRITE_DEPENDENCIES } from "./keycode-queries";
import { getDefaultSpaceIds } from "./space-choices";
import { SpacePicker } from "./SpacePicker";
import { useIssueBlocker } from "./use-issue-blocker";
import { ValidityFields } from "./ValidityFields";

export const ISSUE_KEYCODE_TITLE = "Issue keycode";

const formSchema = issueKeycodeBodySchema.required();

function RecipientCard({ stay }: { stay: Stay }): ReactElement {
  return (
    <RowGroup>
      <ListRow
        leading={<RoomBadge name={stay.roomName} />}
        title={stay.guestName}
        details={[formatGuestPhone(stay), stay.guestEmail].filter((recipient) => recipient !== null)}
      />
    </RowGroup>
  );
}

export function IssueKeycodeForm({ options }: { options: KeycodeOptions }): ReactElement {
  const { stay, messagePreviews } = options;
  const blocker = useIssueBlocker(options);
  const form = useForm({
    resolver: zodResolver(formSchema),
    // Untouched fields follow a refetch, such as after a colleague changes the stay.
    values: {
      stayId: stay.id,
      spaceIds: getDefaultSpaceIds(options),
      channels: getDefaultChannels(messagePreviews),
      validFrom: stay.checkInAt,
      validTo: stay.checkOutAt,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { errors, isDirty } = form.formState;
  const [channels, validFrom, validTo] = useWatch({ control, name: ["channels", "validFrom", "validTo"] });

  // An omitted edge is the stay's own at the time of the request.
  const ownWindow = {
    validFrom: validFrom === stay.checkInAt ? undefined : validFrom,
    validTo: validTo === stay.checkOutAt ? undefined : validTo,
  };
  const hasOwnWindow = ownWindow.validFrom !== undefined || ownWindow.validTo !== undefined;
  const previewQuery = useApiQuery({
    ...defineMessagePreviewsQuery(stay.id, { event: "keycode_issued", ...ownWindow }),
    enabled: hasOwnWindow,
    placeholderData: (previousPreviews) => previousPreviews ?? messagePreviews,
  });
  const previews = hasOwnWindow ? (previewQuery.data ?? []) : messagePreviews;

  const post = useIdempotentPost();
  const mutation = useApiMutation({
    sendRequest: (body: IssueKeycodeBody) => post<IssuedKeycode>("/keycodes", body),
    invalidates: KEYCODE_WRITE_DEPENDENCIES,
    hasInlineError: true,
    // The next screen names the guest without waiting for a request.
    onSuccess: () => cacheStay(stay),
    onError: (error) => setFormErrors(form, error),
  });

  function issueKeycode(values: IssueKeycodeBody): void {
    // This callback, unlike the mutation's own, does not run after the screen has been closed.
    const onSuccess = (keycode: IssuedKeycode): void => openIssuedKeycode(keycode, { shouldReplaceScreen: true });
    mutation.mutate({ ...values, ...ownWindow, channels: listAddressedChannels(stay, channels) }, { onSuccess });
  }

  // After a request, the keycode that reached the limit may be this form's own.
  if (blocker !== null && mutation.isIdle) {
    return (
      <StackScreen title={ISSUE_KEYCODE_TITLE} isModal>
        <ScrollContent>
          <RecipientCard stay={stay} />
          <EmptyState {...blocker} />
        </ScrollContent>
      </StackScreen>
    );
  }

  return (
    <FormScreen
      title={ISSUE_KEYCODE_TITLE}
      mutation={mutation}
      isDirty={isDirty}
      errorMessage={(errors.root ?? errors.channels)?.message}
      submit={{
        label: listSendableChannels(messagePreviews, channels).length > 0 ? "Issue and send" : "Issue and show",
        icon: "key",
        onPress: form.handleSubmit(issueKeycode),
      }}
    >
      <RecipientCard stay={stay} />
      <Controller
        control={control}
        name="spaceIds"
        render={({ field, fieldState }) => (
          <SpacePicker
            options={options}
            value={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <ValidityFields
        control={control}
        stay={stay}
        errors={previewQuery.error instanceof ApiError ? previewQuery.error.fields : {}}
      />
      <Controller
        control={control}
        name="channels"
        render={({ field }) => (
          <ChannelPicker previews={messagePreviews} value={field.value} onChange={field.onChange} />
        )}
      />
      <MessagePreviewList previews={previews.filter(({ channel }) => channels.includes(channel))} />
    </FormScreen>
  );
}
