import { useEffect } from "react";

import { verifyDownload } from "@/stores/downloads/automatic";
import { useDownloadsStore, type DownloadRecord } from "@/stores/downloads/records";

/** The lesson's download record. Its file is validated on mount, so a corrupt one shows as such. */
export function useDownloadRecord(lessonId: string): DownloadRecord | undefined {
  useEffect(() => void verifyDownload(lessonId), [lessonId]);
  return useDownloadsStore(({ records }) => records[lessonId]);
}
