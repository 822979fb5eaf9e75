import axios from "axios";
import type { FileSharing } from "@/lib/platform/platform-services";

let objectUrl: string | null = null;

function deleteDownloads(): void {
  if (objectUrl !== null) {
    URL.revokeObjectURL(objectUrl);
    objectUrl = null;
  }
}

/** A browser has no share dialog for files, so sharing saves the file as a download. */
export const browserFileSharing: FileSharing = {
  async downloadFile({ url, headers, signal, onProgress }) {
    deleteDownloads();
    const response = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: "blob",
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    objectUrl = URL.createObjectURL(response.data);
    return objectUrl;
  },
  shareFile({ uri, fileName }) {
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
    return Promise.resolve();
  },
  deleteDownloads,
};
