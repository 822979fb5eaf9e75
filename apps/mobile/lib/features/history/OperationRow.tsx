import { formatOperationActor, formatOperationTitle, type Operation } from "@innlatch/contracts";
import { capitalizePhrase } from "@innlatch/domain";
import type { ReactElement } from "react";
import { ListRow, StatusPill } from "@/lib/ui";
import { getOperationIcon, getOperationTone, RESULT_TONES } from "./operation-icons";
import { formatOperationContext, formatOperationSubtitle, formatResultLabel, joinPhrases } from "./operation-text";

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
  if (operation.result === "done") {
    return <ListRow {...rowProps} subtitle={formatOperationSubtitle(operation)} trailing={time} />;
  }
  const context = formatOperationContext(operation);
  return (
    <ListRow
      {...rowProps}
      subtitle={joinPhrases([formatOperationActor(operation), time])}
      details={context === "" ? [] : [capitalizePhrase(context)]}
      trailing={<StatusPill label={formatResultLabel(operation)} tone={RESULT_TONES[operation.result]} />}
    />
  );
}
