import { zodResolver } from "@hookform/resolvers/zod";
import { updateDeviceBodySchema, type Device, type UpdateDeviceBody } from "@innlatch/contracts";
import { DEFAULT_DEVICE_NAMES } from "@innlatch/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { apiClient, setFormErrors, useApiMutation } from "@/lib/api";
import { SpaceSelectField } from "@/lib/features/spaces/SpaceSelectField";
import { goBack } from "@/lib/navigation/go-back";
import { DetailRow, FormScreen, FormTextField, InlineNotice, QueryScreen, RowGroup } from "@/lib/ui";
import { DEVICE_TYPE_LABELS } from "./device-appearance";
import { DEVICE_WRITE_DEPENDENCIES, useDevice } from "./device-queries";

const TITLE = "Rename or move";

function EditDeviceForm({ device }: { device: Device }): ReactElement {
  const form = useForm({
    resolver: zodResolver(updateDeviceBodySchema.required()),
    defaultValues: { name: device.name, spaceId: device.spaceId },
  });
  const { control, formState } = form;
  const { field: spaceField } = useController({ control, name: "spaceId" });
  const mutation = useApiMutation({
    sendRequest: (body: UpdateDeviceBody) => apiClient.patch<Device>(`/devices/${device.id}`, body),
    invalidates: DEVICE_WRITE_DEPENDENCIES,
    successMessage: "Device saved",
    hasInlineError: true,
    onError: (error) => setFormErrors(form, error),
    onSuccess: goBack,
  });
  const moveWarning =
    device.type === "lock"
      ? "The keycodes on this lock will be replaced by those for its new room or area."
      : "Guests' access to this device will be reset for its new room or area.";

  return (
    <FormScreen
      title={TITLE}
      mutation={mutation}
      isDirty={formState.isDirty}
      errorMessage={formState.errors.root?.message}
      submit={{
        label: "Save",
        isDisabled: !formState.isDirty,
        onPress: form.handleSubmit((body) => mutation.mutate(body)),
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon="pricetag-outline"
        placeholder={DEFAULT_DEVICE_NAMES[device.type]}
      />
      <SpaceSelectField
        value={spaceField.value}
        onChange={spaceField.onChange}
        errorMessage={formState.errors.spaceId?.message}
      />
      {spaceField.value !== device.spaceId && <InlineNotice tone="warning" message={moveWarning} />}
      <RowGroup>
        <DetailRow label="Type" value={DEVICE_TYPE_LABELS[device.type]} />
        <DetailRow label="Gateway device ID" value={device.gatewayDeviceId} />
      </RowGroup>
    </FormScreen>
  );
}

export function EditDeviceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={TITLE} isModal query={useDevice(id)}>
      {(device) => <EditDeviceForm device={device} />}
    </QueryScreen>
  );
}
