import { zodResolver } from "@hookform/resolvers/zod";
import { createSpaceBodySchema, type CreateSpaceBody, type Space } from "@innlatch/contracts";
import { expandRoomNames, formatFloorName, type SpaceKind } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { apiClient, setFormErrors, useApiMutation } from "@/lib/api";
import { DEVICE_WRITE_DEPENDENCIES } from "@/lib/features/devices/device-queries";
import { goBack } from "@/lib/navigation/go-back";
import { FormScreen, FormTextField, ListRow, RowGroup, SegmentedControl, SelectField, Switch } from "@/lib/ui";
import { SPACE_NOUNS } from "./space-text";

const KIND_OPTIONS = [
  { value: "room", label: "Room" },
  { value: "common", label: "Common area" },
] as const;

const NO_FLOOR = "";
const UPPER_FLOOR_COUNT = 100;
/** A picker, because the iOS number pad has no minus sign. */
const FLOOR_OPTIONS = [
  { value: NO_FLOOR, label: "Not set" },
  ...[-3, -2, -1, ...Array(UPPER_FLOOR_COUNT).keys()].map((floor) => ({
    value: String(floor),
    label: formatFloorName(floor),
  })),
];

const spaceFormSchema = createSpaceBodySchema.extend({
  floor: z.string().transform((text) => (text === NO_FLOOR ? null : Number(text))),
  capacity: z.string().transform(Number).pipe(createSpaceBodySchema.shape.capacity),
  isDefaultKeycodeSpace: z.boolean(),
});

function formatRangeHint(roomNames: string[]): string {
  if (roomNames.length < 2) {
    return "One room, or a whole floor at once, like 101-120";
  }
  const shownNames = roomNames.length > 4 ? [...roomNames.slice(0, 2), "…", ...roomNames.slice(-1)] : roomNames;
  return `Adds ${roomNames.length} rooms: ${shownNames.join(", ")}`;
}

/** Edits `space`, or adds spaces of `initialKind` when it is omitted. */
export function SpaceForm({ space, initialKind = "room" }: { space?: Space; initialKind?: SpaceKind }): ReactElement {
  const form = useForm({
    resolver: zodResolver(spaceFormSchema),
    defaultValues: {
      kind: space?.kind ?? initialKind,
      name: space?.name ?? "",
      floor: String(space?.floor ?? NO_FLOOR),
      capacity: String(space?.capacity ?? (initialKind === "room" ? 2 : 10)),
      isDefaultKeycodeSpace: space?.isDefaultKeycodeSpace ?? false,
    },
  });
  const { control, formState } = form;
  const { field: kindField } = useController({ control, name: "kind" });
  const { field: floorField } = useController({ control, name: "floor" });
  const { field: preselectionField } = useController({ control, name: "isDefaultKeycodeSpace" });
  const name = useWatch({ control, name: "name" });

  const isRoom = kindField.value === "room";
  const noun = SPACE_NOUNS[kindField.value];
  const roomNames = isRoom && !space ? (expandRoomNames(name).names ?? []) : [];
  const additionSubject = roomNames.length > 1 ? `${roomNames.length} rooms` : noun;

  const mutation = useApiMutation({
    sendRequest: (body: CreateSpaceBody) =>
      space ? apiClient.patch(`/spaces/${space.id}`, body) : apiClient.post("/spaces", body),
    invalidates: [...DEVICE_WRITE_DEPENDENCIES, "stays"],
    successMessage: space ? "Changes saved" : `Added ${additionSubject}`,
    hasInlineError: true,
    onError: (error) => setFormErrors(form, error, { space_name_taken: "name" }),
    onSuccess: goBack,
  });

  return (
    <FormScreen
      title={`${space ? "Edit" : "Add"} ${noun}`}
      mutation={mutation}
      isDirty={formState.isDirty}
      errorMessage={formState.errors.root?.message}
      submit={{
        label: space ? "Save" : `Add ${additionSubject}`,
        isDisabled: space !== undefined && !formState.isDirty,
        onPress: form.handleSubmit((body) => mutation.mutate(body)),
      }}
    >
      <SegmentedControl
        role="radio"
        label="Type"
        options={KIND_OPTIONS}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        control={control}
        name="name"
        label={isRoom ? "Number or name" : "Name"}
        icon={isRoom ? "bed-outline" : "business-outline"}
        placeholder={isRoom ? "101" : "Main entrance"}
        hint={isRoom && !space ? formatRangeHint(roomNames) : undefined}
        autoCorrect={false}
      />
      <SelectField
        label="Floor"
        placeholder="Not set"
        icon="layers-outline"
        options={FLOOR_OPTIONS}
        value={floorField.value}
        onChange={floorField.onChange}
      />
      <FormTextField
        control={control}
        name="capacity"
        label="Capacity"
        kind="integer"
        icon="people-outline"
        hint="The number of people it holds"
      />
      {!isRoom && (
        <RowGroup>
          <ListRow
            title="Preselect on keycodes"
            subtitle="For a door that every guest needs"
            control={
              <Switch
                label="Preselect on keycodes"
                value={preselectionField.value}
                onChange={preselectionField.onChange}
              />
            }
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
