import { formatOperationActor, formatOperationTitle, type Operation } from "@innlatch/contracts";
import { capitalizePhrase } from "@innlatch/domain";
import type { ReactElement } from "react";
import { joinPhrases } from "@/lib/text";
import { ListRow, StatusPill, useIsNarrow } from "@/lib/ui";
import { getOperationIcon, getOperationTone, RESULT_TONES } from "./operation-icons";
import { formatOperationContext, formatOperationSubtitle, formatResultLabel } from "./operation-text";

interface OperationRowProps {
  operation: Operation;
  /** The operation's time, in as much detail as the list needs. */
  time: string;
  /** Defaults to the full sentence. */
  title?: string;
  onPress?: () => void;
}

export function OperationRow({
  operation,
  time,
  title = formatOperationTitle(operation),
  onPress,
}: OperationRowProps): ReactElement {
  const rowProps = { icon: getOperationIcon(operation), tone: getOperationTone(operation), title, onPress };
  const isNarrow = useIsNarrow();
  const isDone = operation.result === "done";
  if (isDone && !isNarrow) {
    return <ListRow {...rowProps} subtitle={formatOperationSubtitle(operation)} trailing={time} />;
  }
  const context = formatOperationContext(operation);
  return (
    <ListRow
      {...rowProps}
      subtitle={joinPhrases([formatOperationActor(operation), time])}
      details={context === "" ? [] : [capitalizePhrase(context)]}
      trailing={!isDone && <StatusPill label={formatResultLabel(operation)} tone={RESULT_TONES[operation.result]} />}
    />
  );
}
