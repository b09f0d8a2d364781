import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

// In points. Only iOS reads `margins`; the page's own CSS sets them on Android.
// `textZoom` keeps Android's text size setting from enlarging the paper.
const A4 = { width: 595, height: 842, textZoom: 100, margins: { top: 34, right: 34, bottom: 34, left: 34 } };
const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

const exportsFolder = () => new Directory(Paths.cache, 'exports');

// The file stays after the sheet closes, because the receiving app may read it later.
function share(fileName, content, encoding, kind) {
  const folder = exportsFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, fileName);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return Sharing.shareAsync(file.uri, { ...kind, dialogTitle: fileName });
}

export const shareCsv = ({ fileName, text }) => share(fileName, text, 'utf8', CSV);

export async function sharePdf({ fileName, html }, signal) {
  // The printer names its file at random, in a folder that Expo Go may not let us read.
  const { base64 } = await Print.printToFileAsync({ html, base64: true, ...A4 });
  if (!signal.aborted) await share(fileName, base64, 'base64', PDF);
}

export async function printPdf({ html }) {
  try {
    await Print.printAsync({ html, ...A4 });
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
