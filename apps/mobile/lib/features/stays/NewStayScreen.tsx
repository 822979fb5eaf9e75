import type { StayDetail } from "@innlatch/contracts";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { apiClient, useApiQuery } from "@/lib/api";
import { NoSpacesState } from "@/lib/features/spaces/NoSpacesState";
import { defineSpacesQuery } from "@/lib/features/spaces/space-queries";
import { useProperty } from "@/lib/session";
import { toLocalDateTime, useHotelNow } from "@/lib/time";
import { FormScreen, ScrollContent, StackScreen } from "@/lib/ui";
import { GuestFields } from "./GuestFields";
import { RoomConflictNotice } from "./RoomConflictNotice";
import { RoomField } from "./RoomField";
import { getDefaultStayDates } from "./stay-dates";
import { StayDateFields } from "./StayDateFields";
import { useStayForm } from "./use-stay-form";
import { VacatedRoomNotice } from "./VacatedRoomNotice";

const TITLE = "New stay";

function NewStayForm(): ReactElement {
  const property = useProperty();
  const [openedAt] = useState(useHotelNow());
  const walkInAt = toLocalDateTime(openedAt);
  // A walk-in starts at the instant of the save. The start of that minute could precede the room's last check-out.
  const isWalkIn = (checkInAt: string): boolean => checkInAt === walkInAt;

  const { form, mutation, clearSaveError } = useStayForm({
    defaultValues: {
      guestName: "",
      guestPhone: "",
      guestEmail: "",
      roomId: "",
      ...getDefaultStayDates(openedAt, property),
    },
    sendRequest: (body) =>
      apiClient.post<StayDetail>(
        "/stays",
        isWalkIn(body.checkInAt) ? { ...body, checkInAt: new Date().toISOString() } : body,
      ),
    successMessage: "Stay created",
    onSaved: (stay) => router.replace(`/stays/${stay.id}?isNew=true`),
  });
  const [checkInAt, checkOutAt, roomId] = useWatch({
    control: form.control,
    name: ["checkInAt", "checkOutAt", "roomId"],
  });
  const interval = { checkInAt: isWalkIn(checkInAt) ? undefined : checkInAt, checkOutAt };

  return (
    <FormScreen
      title={TITLE}
      mutation={mutation}
      isDirty={form.formState.isDirty}
      errorMessage={form.formState.errors.root?.message}
      footer={
        <>
          <RoomConflictNotice interval={interval} roomId={mutation.isSuccess ? "" : roomId} error={mutation.error} />
          <VacatedRoomNotice interval={interval} roomId={roomId} />
        </>
      }
      submit={{ label: "Create stay", onPress: form.handleSubmit((body) => mutation.mutate(body)) }}
    >
      <GuestFields form={form} />
      <StayDateFields form={form} walkInAt={walkInAt} onChange={clearSaveError} />
      <RoomField form={form} interval={interval} onChange={clearSaveError} />
    </FormScreen>
  );
}

export function NewStayScreen(): ReactElement {
  const { data: spaces } = useApiQuery(defineSpacesQuery());
  if (spaces === undefined || spaces.some((space) => space.kind === "room")) {
    return <NewStayForm />;
  }
  return (
    <StackScreen isModal title={TITLE}>
      <ScrollContent isRefreshable>
        <NoSpacesState kind="room" />
      </ScrollContent>
    </StackScreen>
  );
}
