import type { ReactElement } from "react";
import { ApiError, getErrorMessage, useApiQuery } from "@/lib/api";
import {
  Button,
  Column,
  DetailRow,
  ErrorNotice,
  ListRow,
  ProgressBar,
  RowGroup,
  SheetBody,
  SheetFrame,
  Text,
  type SheetProps,
} from "@/lib/ui";
import {
  FILTER_TITLES,
  hasLocationFilter,
  listSelectedFilterNames,
  toOperationFilter,
  type FilterName,
  type FilterSelections,
} from "./history-filters";
import { defineOperationCountQuery } from "./operation-queries";
import { formatRecordCount } from "./operation-text";
import { useFilterLabel } from "./use-filter-label";
import { useHistoryExport } from "./use-history-export";

/** The server streams the file without a length, so progress is estimated from the row count. */
const AVERAGE_ROW_BYTES = 175;
const MAX_ESTIMATED_PROGRESS = 0.97;
const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

function formatByteCount(byteCount: number): string {
  return byteCount < MEGABYTE ? `${Math.ceil(byteCount / KILOBYTE)} kB` : `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}

function FilterRow({ name, selections }: { name: FilterName; selections: FilterSelections }): ReactElement {
  return <DetailRow label={FILTER_TITLES[name]} value={useFilterLabel(name, selections[name]) ?? "As filtered"} />;
}

function DownloadProgress({ byteCount, rowCount }: { byteCount: number; rowCount: number | undefined }): ReactElement {
  const progress = rowCount && Math.min(byteCount / (rowCount * AVERAGE_ROW_BYTES), MAX_ESTIMATED_PROGRESS);
  return (
    <Column gap="sm">
      <ProgressBar label="Download progress" progress={progress} />
      <Text variant="caption" color="muted" isTabular>
        {formatByteCount(byteCount)} downloaded
      </Text>
    </Column>
  );
}

interface ExportSheetProps extends Omit<SheetProps, "title"> {
  selections: FilterSelections;
}

function ExportForm({ selections, onClose }: ExportSheetProps): ReactElement {
  const filter = toOperationFilter(selections);
  const params = { ...filter, includeOutages: hasLocationFilter(filter) };
  const rowCount = useApiQuery({ ...defineOperationCountQuery(params), gcTime: 0 }).data?.count;
  const { startExport, isDownloading, byteCount, error } = useHistoryExport(params, onClose);
  const errorMessage = error instanceof ApiError ? getErrorMessage(error) : "The file didn't download. Try again.";

  const footer = (
    <>
      <ErrorNotice message={error && errorMessage} />
      <Button
        label={isDownloading ? "Downloading" : "Export and share"}
        icon="share-outline"
        isWrite
        isDisabled={rowCount === 0}
        isLoading={isDownloading}
        onPress={startExport}
      />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </>
  );
  return (
    <SheetBody footer={footer}>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={rowCount === undefined ? "Matching records" : formatRecordCount(rowCount)}
          subtitle={
            params.includeOutages ? "CSV file, with any outages in this period" : "CSV file for any spreadsheet"
          }
        />
        {listSelectedFilterNames(selections).map((name) => (
          <FilterRow key={name} name={name} selections={selections} />
        ))}
      </RowGroup>
      {isDownloading ? (
        <DownloadProgress byteCount={byteCount} rowCount={rowCount} />
      ) : (
        <Text variant="caption" color="muted">
          The file names guests and staff. The export is recorded in the history under your name.
        </Text>
      )}
    </SheetBody>
  );
}

export function ExportSheet(props: ExportSheetProps): ReactElement {
  return (
    <SheetFrame isOpen={props.isOpen} onClose={props.onClose} title="Export history">
      <ExportForm {...props} />
    </SheetFrame>
  );
}
