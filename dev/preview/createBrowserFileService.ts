import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '@/services/FileService';

function downloadFile(fileName: string, parts: string[]): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts));
  link.download = fileName;
  link.click();
}

/** Downloads a file where a phone opens the share sheet. A summary downloads as its HTML. */
export function createBrowserFileService(): FileService {
  return {
    async shareJsonFile(fileName, chunks) {
      const parts: string[] = [];
      for await (const chunk of chunks) parts.push(chunk);
      downloadFile(fileName, parts);
    },
    async sharePdfFile({ fileName, html }) {
      downloadFile(`${fileName}.html`, [html]);
    },
    async pickTextFile(maxByteCount) {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return { status: 'cancelled' };
      if (file.size > maxByteCount) return { status: 'too_large' };
      return { status: 'picked', text: await file.text() };
    },
    deleteCachedFiles: () => Promise.resolve(),
  };
}
