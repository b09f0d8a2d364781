import { http } from '../api/http';

// The largest export over a slow mobile link takes far longer than a screen's figures may.
const DOWNLOAD_TIMEOUT_MS = 300000;

let printFrame = null;
let downloadUrl = null;

export async function deleteExports() {
  printFrame?.remove();
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
}

/** Downloads to a blob, whatever the reply's status. */
export async function receiveFile(url, { headers, signal, onProgress }) {
  const response = await http.get(url, {
    headers,
    signal,
    responseType: 'blob',
    timeout: DOWNLOAD_TIMEOUT_MS,
    validateStatus: null,
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  return { status: response.status, headers: response.headers, file: response.data };
}

export const takeText = (file) => file.text();

/** Resolves to whether the system's share sheet opened. */
async function offerInShareSheet(blob, fileName) {
  // Chrome knows a type only without its character set.
  const files = [new File([blob], fileName, { type: blob.type.split(';')[0] })];
  if (!navigator.canShare?.({ files })) return false;
  try {
    await navigator.share({ files });
    return true;
  } catch (error) {
    // Closing the sheet is the user's choice. A browser also refuses some types, and a tap that is too long ago.
    return error.name === 'AbortError';
  }
}

export async function shareFile({ file, fileName }) {
  await deleteExports();
  if (await offerInShareSheet(file, fileName)) return;
  downloadUrl = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href: downloadUrl, download: fileName }).click();
}

/** Prints from a hidden frame, since expo-print would print the app's own page. */
export async function printPdf({ fileName, html }) {
  await deleteExports();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: fileName });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  printFrame = frame;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // Browsers name the saved PDF after a title: some the frame's, some the page's.
  const appTitle = document.title;
  document.title = frame.contentDocument.title;
  try {
    frame.contentWindow.print();
  } finally {
    document.title = appTitle;
  }
}

// The browser's print dialog is also its way to save a PDF.
export const sharePdf = printPdf;
