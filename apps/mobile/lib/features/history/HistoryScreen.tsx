import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { IconButton, StackScreen, TabScreen } from "@/lib/ui";
import { ExportSheet } from "./ExportSheet";
import { FilterBar } from "./FilterBar";
import { createLinkSelections, toOperationFilter } from "./history-filters";
import type { HistoryLink } from "./history-navigation";
import { OperationList } from "./OperationList";

function HistoryBrowser({ link }: { link?: HistoryLink }): ReactElement {
  const [selections, setSelections] = useState(() => createLinkSelections(link ?? {}));
  const [isExportOpen, setIsExportOpen] = useState(false);
  const filter = toOperationFilter(selections);
  const ScreenFrame = link === undefined ? TabScreen : StackScreen;

  const exportButton = (
    <IconButton
      icon="share-outline"
      label="Export"
      variant={link === undefined ? "surface" : "plain"}
      isWrite
      onPress={() => setIsExportOpen(true)}
    />
  );
  return (
    <ScreenFrame
      title="History"
      actions={exportButton}
      toolbar={<FilterBar selections={selections} onChange={setSelections} />}
    >
      {/* The key starts each new filter at the top of its list. */}
      <OperationList
        key={JSON.stringify(filter)}
        filter={filter}
        onClearFilters={() => setSelections({})}
        onClearKind={() => setSelections({ ...selections, kind: undefined })}
      />
      <ExportSheet selections={selections} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </ScreenFrame>
  );
}

export function HistoryScreen(): ReactElement {
  return <HistoryBrowser />;
}

/** The history pushed from a stay, a device, a space or a member, filtered to it. */
export function LinkedHistoryScreen(): ReactElement {
  const link = useLocalSearchParams<HistoryLink>();
  return <HistoryBrowser key={JSON.stringify(link)} link={link} />;
}
