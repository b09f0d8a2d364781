import { EXPORT_FORMATS } from '../../../common/exports/formats';
import { http, replyError } from '../api/http';
import { sendAuthorised } from '../api/replies';
import { receiveFile, takeText } from './files';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function fileNameIn(disposition) {
  const encoded = disposition.match(/filename\*=UTF-8''(.+)$/);
  return encoded ? decodeURIComponent(encoded[1]) : disposition.match(/filename="(.+)"/)[1];
}

/** Has the server export `resource`, and gives the file as it came, never decoded as text, and its name. */
export function downloadExport(resource, format, { signal, onProgress }) {
  const url = http.getUri({ url: resource.path, params: { ...resource.params, format } });
  return sendAuthorised(resource, async (headers) => {
    const reply = await receiveFile(url, { headers, signal, onProgress });
    // A Wi-Fi sign-in page also answers 200.
    const isExport =
      reply.status === 200 && reply.headers['content-type']?.startsWith(EXPORT_FORMATS[format].contentType);
    if (!isExport) throw replyError(reply.status, parseJson(await takeText(reply.file)));
    return { file: reply.file, fileName: fileNameIn(reply.headers['content-disposition']) };
  });
}
