import { Directory, File, Paths } from 'expo-file-system';
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { EXPORT_FORMATS } from '../../../common/exports/formats';
import { RequestError } from '../api/http';
import { A4 } from './pdf/style';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: EXPORT_FORMATS.csv.contentType, UTI: 'public.comma-separated-values-text' },
  xlsx: { mimeType: EXPORT_FORMATS.xlsx.contentType, UTI: 'org.openxmlformats.spreadsheetml.sheet' },
};

// Neither system gives a full disk a code of its own.
const NO_SPACE = /ENOSPC|No space left/i;

const exportsFolder = () => new Directory(Paths.cache, 'exports');

// A file stays after the share sheet closes, because the receiving app may read it later.
function exportedFile(fileName) {
  const folder = exportsFolder();
  folder.create({ idempotent: true });
  return new File(folder, fileName);
}

const openShareSheet = (file, type) =>
  Sharing.shareAsync(file.uri, { ...FILE_TYPES[type], dialogTitle: file.name });

/**
 * Downloads straight to a file, whatever the reply's status. File.downloadFileAsync gives neither
 * a refusal's body nor any header, and on Android waits only ten seconds for a reply to begin.
 */
export async function receiveFile(url, { headers, signal, onProgress }) {
  if (signal.aborted) throw new RequestError('cancelled');
  const file = exportedFile(`download-${Date.now()}`);
  // In the background, iOS would wait without end for a connection.
  const options = { headers, sessionType: FileSystemSessionType.FOREGROUND };
  const download = createDownloadResumable(url, file.uri, options, (progress) =>
    onProgress(progress.totalBytesWritten),
  );
  const cancel = () => download.cancelAsync();
  signal.addEventListener('abort', cancel);
  try {
    const reply = await download.downloadAsync();
    if (!reply) throw new RequestError('cancelled');
    const lowerCased = Object.entries(reply.headers).map(([name, value]) => [name.toLowerCase(), value]);
    return { status: reply.status, headers: Object.fromEntries(lowerCased), file };
  } catch (error) {
    if (file.exists) file.delete();
    if (signal.aborted) throw new RequestError('cancelled');
    throw new RequestError(NO_SPACE.test(error.message) ? 'phone_full' : 'offline');
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

/** The text of a received file that is not to be kept. */
export async function takeText(file) {
  const text = await file.text();
  file.delete();
  return text;
}

export async function shareFile({ file, fileName }, type) {
  const named = exportedFile(fileName);
  await file.move(named, { overwrite: true });
  await openShareSheet(named, type);
}

// Only iOS reads `margins`; the page's own CSS sets them on Android.
// `textZoom` keeps Android's text size setting from enlarging the print.
function printOptions({ html, width, height }) {
  const margins = { top: A4.margin, right: A4.margin, bottom: A4.margin, left: A4.margin };
  return { html, width, height, margins, textZoom: 100 };
}

export async function sharePdf(pdf, signal) {
  // The printer names its file at random, in a folder that Expo Go may not let us read.
  const { base64 } = await Print.printToFileAsync({ ...printOptions(pdf), base64: true });
  if (signal.aborted) return;
  const file = exportedFile(pdf.fileName);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await openShareSheet(file, 'pdf');
}

export async function printPdf(pdf) {
  try {
    await Print.printAsync(printOptions(pdf));
  } catch (error) {
    // This is how iOS reports a cancel.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function deleteExports() {
  // expo-print keeps its own copy of each PDF in Print.
  const folders = [exportsFolder(), new Directory(Paths.cache, 'Print')];
  // A folder that was never made cannot be deleted, and that must not stop a sign-out.
  await Promise.allSettled(folders.map(async (folder) => folder.delete()));
}
