import { formatOperationTitle, type Operation } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { ListRow, StatusPill } from "@/lib/ui";
import { getOperationIcon, getOperationTone, RESULT_TONES } from "./operation-icons";
import { formatOperationSubtitle, formatResultLabel } from "./operation-text";

interface OperationRowProps {
  operation: Operation;
  /** The operation's time, in as much detail as the list needs. */
  time: string;
  /** Defaults to the full sentence. */
  title?: string;
  onPress?: () => void;
}

export function OperationRow({ operation, time, title, onPress }: OperationRowProps): ReactElement {
  const isDone = operation.result === "done";
  return (
    <ListRow
      icon={getOperationIcon(operation)}
      tone={getOperationTone(operation)}
      title={title ?? formatOperationTitle(operation)}
      subtitle={formatOperationSubtitle(operation, isDone ? undefined : time)}
      trailing={
        isDone ? time : <StatusPill label={formatResultLabel(operation)} tone={RESULT_TONES[operation.result]} />
      }
      onPress={onPress}
    />
  );
}
