import { zodResolver } from "@hookform/resolvers/zod";
import { createDeviceBodySchema, type CreateDeviceBody, type Device, type DiscoveredDevice } from "@innlatch/contracts";
import { DEFAULT_DEVICE_NAMES, DEVICE_TYPES, formatDeviceName, formatSpaceName } from "@innlatch/domain";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { apiClient, setFormErrors, useApiMutation, useApiQuery } from "@/lib/api";
import { NoSpacesState } from "@/lib/features/spaces/NoSpacesState";
import { defineSpacesQuery } from "@/lib/features/spaces/space-queries";
import { SpaceSelectField } from "@/lib/features/spaces/SpaceSelectField";
import { goBack } from "@/lib/navigation/go-back";
import {
  Button,
  Chip,
  ChipRow,
  FieldError,
  FormScreen,
  FormTextField,
  ScrollContent,
  StackScreen,
  Text,
} from "@/lib/ui";
import { DEVICE_TYPE_LABELS, getDeviceIcon } from "./device-appearance";
import { defineDiscoveredDevicesQuery, DEVICE_WRITE_DEPENDENCIES } from "./device-queries";
import { DiscoveredDevicePicker } from "./DiscoveredDevicePicker";
import { suggestNextDevice } from "./next-device";

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function NewDeviceForm({ initialSpaceId }: { initialSpaceId: string }): ReactElement {
  const form = useForm<CreateDeviceBody>({
    resolver: zodResolver(createDeviceBodySchema),
    defaultValues: { gatewayDeviceId: "", type: "lock", spaceId: initialSpaceId, name: "" },
  });
  const { control, formState } = form;
  const [gatewayDeviceId, selectedType, spaceId] = useWatch({ control, name: ["gatewayDeviceId", "type", "spaceId"] });
  const { data: spaces = [] } = useApiQuery(defineSpacesQuery());
  const { data: discoveredDevices = [] } = useApiQuery(defineDiscoveredDevicesQuery());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedSpace = spaces.find((space) => space.id === spaceId);

  const mutation = useApiMutation({
    sendRequest: (body: CreateDeviceBody) => apiClient.post<Device>("/devices", body),
    invalidates: DEVICE_WRITE_DEPENDENCIES,
    successMessage: (device) => `${formatDeviceName(device)} added`,
    hasInlineError: true,
    // The picker can reopen at once, and must not list the added device.
    shouldAwaitRefetch: true,
    onError: (error) => setFormErrors(form, error, { device_id_in_use: "gatewayDeviceId" }),
  });

  /** A form that was opened for one space stays on it. Otherwise it advances through the spaces. */
  function startNextDevice(device: Device, { type, name }: CreateDeviceBody): void {
    const values =
      initialSpaceId === ""
        ? { ...suggestNextDevice(device, spaces), type, name }
        : { gatewayDeviceId: "", spaceId: initialSpaceId, type, name: "" };
    const hasCandidate = discoveredDevices.some(
      (candidate) => candidate.type === type && candidate.gatewayDeviceId !== device.gatewayDeviceId,
    );
    form.reset(values);
    mutation.reset();
    setIsPickerOpen(hasCandidate && values.gatewayDeviceId === "" && values.spaceId !== "");
  }

  function applyDiscoveredDevice(device: DiscoveredDevice): void {
    form.setValue("gatewayDeviceId", device.gatewayDeviceId, SET_VALUE_OPTIONS);
    form.setValue("type", device.type, SET_VALUE_OPTIONS);
  }

  return (
    <FormScreen
      title="Add device"
      mutation={mutation}
      isDirty={formState.isDirty}
      errorMessage={formState.errors.root?.message}
      submit={{
        label: "Add device",
        onPress: form.handleSubmit((body) => mutation.mutate(body, { onSuccess: goBack })),
      }}
      footer={
        <Button
          variant="text"
          label="Save and add another"
          isWrite
          isDisabled={mutation.isPending}
          onPress={form.handleSubmit((body) => mutation.mutate(body, { onSuccess: startNextDevice }))}
        />
      }
    >
      <DiscoveredDevicePicker
        gatewayDeviceId={gatewayDeviceId}
        spaceName={selectedSpace && formatSpaceName(selectedSpace)}
        isOpen={isPickerOpen}
        onOpenChange={setIsPickerOpen}
        onPick={applyDiscoveredDevice}
      />
      <FormTextField
        control={control}
        name="gatewayDeviceId"
        label="Gateway device ID"
        kind="identifier"
        icon="hardware-chip-outline"
        placeholder={discoveredDevices.length > 0 ? "Pick one above, or type it" : "As the gateway names it"}
      />
      <Text aria-hidden variant="captionStrong">
        Type
      </Text>
      <ChipRow label="Type">
        {DEVICE_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            label={DEVICE_TYPE_LABELS[type]}
            icon={getDeviceIcon(type)}
            isSelected={type === selectedType}
            onPress={() => form.setValue("type", type, SET_VALUE_OPTIONS)}
          />
        ))}
      </ChipRow>
      <FieldError message={formState.errors.type?.message} />
      <SpaceSelectField
        value={spaceId}
        onChange={(value) => form.setValue("spaceId", value, SET_VALUE_OPTIONS)}
        errorMessage={formState.errors.spaceId?.message}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name (optional)"
        icon="pricetag-outline"
        placeholder={DEFAULT_DEVICE_NAMES[selectedType]}
        hint="Guests see this name. Leave out the room."
      />
    </FormScreen>
  );
}

export function NewDeviceScreen(): ReactElement {
  const { spaceId = "" } = useLocalSearchParams<{ spaceId?: string }>();
  const { data: spaces } = useApiQuery(defineSpacesQuery());
  if (spaces?.length === 0) {
    return (
      <StackScreen title="Add device" isModal>
        <ScrollContent>
          <NoSpacesState kind="room" />
        </ScrollContent>
      </StackScreen>
    );
  }
  return <NewDeviceForm initialSpaceId={spaceId} />;
}
