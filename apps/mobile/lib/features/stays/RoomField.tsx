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
  const {
    field: { ref, value, onChange: setRoomId },
    fieldState: { error },
  } = useController({ control: form.control, name: "roomId" });

  function selectRoom(roomId: string): void {
    setRoomId(roomId);
    onChange();
  }

  return <RoomPicker ref={ref} interval={interval} value={value} onChange={selectRoom} errorMessage={error?.message} />;
}
