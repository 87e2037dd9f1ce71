import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileService, PickFileResult, SharedPdf } from '@/services/FileService';

const SHARE_DIRECTORY_NAME = 'Shared';
/** expo-print and expo-document-picker create the last two. */
const CACHE_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

const PAPER_SIZES_PT = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
/** iOS only. Android takes its margins from the document's `@page` rule. */
const PAGE_MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };

/** A shared file outlives the call, because on Android the receiver can read it afterwards. */
export function createFileService(): FileService {
  return { shareJsonFile, sharePdfFile, pickTextFile, deleteCachedFiles };
}

async function shareJsonFile(fileName: string, chunks: AsyncIterable<string>): Promise<void> {
  const file = prepareSharedFile(fileName);
  file.create({ overwrite: true });
  for await (const chunk of chunks) file.write(chunk, { append: true });
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

async function sharePdfFile({ fileName, html, paperSize }: SharedPdf): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    ...PAPER_SIZES_PT[paperSize],
    margins: PAGE_MARGINS_PT,
  });
  const file = prepareSharedFile(fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

async function pickTextFile(maxByteCount: number): Promise<PickFileResult> {
  const { assets } = await getDocumentAsync({
    // Android document providers mislabel JSON.
    type: '*/*',
    // The iOS picker already returns a temporary copy, which a second copy would leave behind.
    copyToCacheDirectory: Platform.OS === 'android',
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const temporaryCopy = new File(asset.uri);
  try {
    // A provider can omit asset.size, so the copy is measured.
    if (temporaryCopy.size > maxByteCount) return { status: 'too_large' };
    return { status: 'picked', text: await temporaryCopy.text() };
  } finally {
    if (temporaryCopy.exists) temporaryCopy.delete();
  }
}

async function deleteCachedFiles(): Promise<void> {
  for (const directoryName of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}
