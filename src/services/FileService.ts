export type PickFileResult =
  { status: 'picked'; text: string } | { status: 'cancelled' | 'too_large' };

export interface SharedPdf {
  fileName: string;
  html: string;
  paperSize: 'a4' | 'letter';
}

/** The share sheet reports no outcome, so a resolved share does not mean that a file was sent. */
export interface FileService {
  /** Writes `chunks` in order to a cache file as UTF-8, then opens the share sheet. */
  shareJsonFile(fileName: string, chunks: AsyncIterable<string>): Promise<void>;
  /** Prints the HTML to a PDF in the cache, then opens the share sheet. */
  sharePdfFile(pdf: SharedPdf): Promise<void>;
  /** Opens the system picker. A file over `maxByteCount` is not read. */
  pickTextFile(maxByteCount: number): Promise<PickFileResult>;
  /** Deletes every cache file that the other methods created. */
  deleteCachedFiles(): Promise<void>;
}
