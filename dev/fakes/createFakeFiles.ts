import type { FileService, PickFileResult, SharedPdf } from '@/services/FileService';

export interface FakeFiles extends FileService {
  /** The shared files that are still in the cache. */
  jsonFiles: { fileName: string; text: string }[];
  pdfFiles: SharedPdf[];
  pickResult: PickFileResult;
  /** Makes sharing and picking reject. */
  isFailing: boolean;
}

export function createFakeFiles(): FakeFiles {
  function throwIfFailing(): void {
    if (files.isFailing) throw new Error('File operation failed');
  }

  const files: FakeFiles = {
    jsonFiles: [],
    pdfFiles: [],
    pickResult: { status: 'cancelled' },
    isFailing: false,
    async shareJsonFile(fileName, chunks) {
      throwIfFailing();
      let text = '';
      for await (const chunk of chunks) text += chunk;
      files.jsonFiles.push({ fileName, text });
    },
    async sharePdfFile(pdf) {
      throwIfFailing();
      files.pdfFiles.push(pdf);
    },
    async pickTextFile() {
      throwIfFailing();
      return files.pickResult;
    },
    async deleteCachedFiles() {
      files.jsonFiles = [];
      files.pdfFiles = [];
    },
  };
  return files;
}
