import type { OverlappingStaysQuery } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { RoomPicker } from "./RoomPicker";
import type { StayForm } from "./use-stay-form";

interface RoomFieldProps {
  form: StayForm;
  interval: OverlappingStaysQuery;
  onChange: () => void;
}

export function RoomField({ form, interval, onChange }: RoomFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: "roomId" });

  function selectRoom(roomId: string): void {
    field.onChange(roomId);
    onChange();
  }

  return (
    <RoomPicker
      interval={interval}
      value={field.value}
      onChange={selectRoom}
      errorMessage={fieldState.error?.message}
    />
  );
}
