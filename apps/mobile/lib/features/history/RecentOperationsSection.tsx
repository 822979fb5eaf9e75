import { formatOperationTitleWithoutDevice, type Device } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { formatCompactTime, useHotelNow } from "@/lib/time";
import { RowGroup } from "@/lib/ui";
import { OperationRow } from "./OperationRow";
import { OperationSection } from "./OperationSection";

const TITLE = "Recent operations";
const OPERATION_COUNT = 20;

export function RecentOperationsSection({ device }: { device: Device }): ReactElement {
  const now = useHotelNow();
  return (
    <OperationSection title={TITLE} filter={{ deviceId: device.id }} limit={OPERATION_COUNT}>
      {(operations, openOperation) => (
        <RowGroup label={TITLE}>
          {operations.map((operation) => (
            <OperationRow
              key={operation.id}
              operation={operation}
              title={formatOperationTitleWithoutDevice(operation)}
              time={formatCompactTime(operation.at, now)}
              onPress={() => openOperation(operation)}
            />
          ))}
        </RowGroup>
      )}
    </OperationSection>
  );
}
