import type { Operation } from "@innlatch/contracts";
import { useState, type ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { EmptyState, QueryContent, SectionHeader } from "@/lib/ui";
import { openHistory, type HistoryLink } from "./history-navigation";
import { defineRecentOperationsQuery } from "./operation-queries";
import { OperationSheet } from "./OperationSheet";

interface OperationSectionProps {
  title: string;
  filter: HistoryLink;
  limit: number;
  children: (operations: Operation[], openOperation: (operation: Operation) => void) => ReactElement;
}

/** The newest operations of one stay or device, with a link to all of them. */
export function OperationSection({ title, filter, limit, children }: OperationSectionProps): ReactElement {
  const query = useApiQuery(defineRecentOperationsQuery(filter, limit));
  const [selectedOperation, setSelectedOperation] = useState<Operation | null>(null);
  return (
    <>
      <SectionHeader
        title={title}
        action={{ label: "See all", accessibleName: "See all history", onPress: () => openHistory(filter) }}
      />
      <QueryContent query={query} isCompact>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              isCompact
              icon="time-outline"
              title="Nothing yet"
              message="Activity appears here as it happens."
            />
          ) : (
            children(items, setSelectedOperation)
          )
        }
      </QueryContent>
      <OperationSheet
        operation={selectedOperation}
        operations={query.data?.items}
        onClose={() => setSelectedOperation(null)}
      />
    </>
  );
}
