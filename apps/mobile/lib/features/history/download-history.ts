import type { OperationExportQuery } from "@innlatch/contracts";
import { apiClient, getSessionHeaders } from "@/lib/api";
import type { FileDownload, FileSharing, SharedFile } from "@/lib/platform/platform-services";
import { parseLocalTime } from "@/lib/time";

const MAX_NAME_LENGTH = 40;

/** "harbour-house-history-2027-06-11-0941.csv" */
export function createExportFileName(propertyName: string, now: string): string {
  const words =
    propertyName
      .toLowerCase()
      .slice(0, MAX_NAME_LENGTH)
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, "history", parseLocalTime(now).format("YYYY-MM-DD-HHmm")].join("-")}.csv`;
}

/** Downloads the CSV to a file. The platform sends the request, so the API client's token refresh is repeated here. */
export async function downloadHistory(
  fileSharing: FileSharing,
  params: OperationExportQuery,
  options: Pick<FileDownload, "fileName" | "signal" | "onProgress">,
): Promise<SharedFile> {
  const url = apiClient.getUri({ url: "/operations.csv", params });
  const headers = getSessionHeaders();

  async function retryWithNewToken(error: unknown): Promise<string> {
    if (options.signal.aborted) {
      throw error;
    }
    // An ordinary request meets the same fault, and then refreshes the token, signs out or reports the app offline.
    await apiClient.get("/operations", { params: { limit: 1 } });
    const currentHeaders = getSessionHeaders();
    if (currentHeaders.Authorization === headers.Authorization) {
      throw error;
    }
    return fileSharing.downloadFile({ ...options, url, headers: currentHeaders });
  }

  const uri = await fileSharing.downloadFile({ ...options, url, headers }).catch(retryWithNewToken);
  return { uri, fileName: options.fileName, mimeType: "text/csv", uti: "public.comma-separated-values-text" };
}
