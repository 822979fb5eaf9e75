import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileSharing } from "./platform-services";

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, "downloads");
}

function deleteDownloads(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export const nativeFileSharing: FileSharing = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    // The previous file is deleted only now, because on Android the receiving app reads it after shareAsync resolves.
    deleteDownloads();
    const directory = getDownloadDirectory();
    directory.create();
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.uri;
  },
  shareFile: ({ uri, fileName, mimeType, uti }) => shareAsync(uri, { dialogTitle: fileName, mimeType, UTI: uti }),
  deleteDownloads,
};
