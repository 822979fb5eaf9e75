import type { OperationExportQuery } from "@innlatch/contracts";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { usePlatformServices, type SharedFile } from "@/lib/platform/platform-services";
import { useMembership } from "@/lib/session";
import { useHotelNow } from "@/lib/time";
import { playHaptic, runAfterSheetsClose, showToast } from "@/lib/ui";
import { createExportFileName, downloadHistory } from "./download-history";

interface HistoryExport {
  startExport: () => void;
  isDownloading: boolean;
  byteCount: number;
  error: Error | null;
}

/** Downloads the CSV, calls `closeSheet` and opens the share dialog. Unmounting cancels the download. */
export function useHistoryExport(params: OperationExportQuery, closeSheet: () => void): HistoryExport {
  const { fileSharing } = usePlatformServices();
  const fileName = createExportFileName(useMembership().propertyName, useHotelNow());
  const [byteCount, setByteCount] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn: (signal: AbortSignal) =>
      downloadHistory(fileSharing, params, { fileName, signal, onProgress: setByteCount }),
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function shareFile(file: SharedFile): void {
    playHaptic("success");
    closeSheet();
    runAfterSheetsClose(() =>
      fileSharing.shareFile(file).catch(() => showToast("This phone couldn't share the file. Try again.", "danger")),
    );
  }

  function startExport(): void {
    abortControllerRef.current = new AbortController();
    setByteCount(0);
    mutation.mutate(abortControllerRef.current.signal, { onSuccess: shareFile, onError: () => playHaptic("failure") });
  }

  return { startExport, isDownloading: mutation.isPending, byteCount, error: mutation.error };
}
