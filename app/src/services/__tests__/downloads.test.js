import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { createDownloadResumable } from 'expo-file-system/legacy';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { eventually, see, signIn, tap } from '../../../test/phone';
import { deleteExports } from '../files';

jest.mock('expo-file-system/legacy', () => ({
  createDownloadResumable: jest.fn(),
  FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
}));

let lastBody;

/** What the native downloader does: any reply's body goes to the file. iOS capitalises the headers' names. */
function save(uri, { status, headers, data }) {
  lastBody = Buffer.from(data);
  const file = new File(uri);
  file.create({ overwrite: true });
  file.write(new Uint8Array(lastBody));
  const spelt = (name) =>
    Platform.OS === 'ios' ? name.replace(/\b\w/g, (letter) => letter.toUpperCase()) : name;
  return {
    uri,
    status,
    headers: Object.fromEntries(Object.entries(headers).map(([name, value]) => [spelt(name), value])),
  };
}

async function fromServer(url, uri, { headers }) {
  return save(
    uri,
    await axios.get(url, { headers, adapter: 'http', responseType: 'arraybuffer', validateStatus: null }),
  );
}

const downloadBy =
  (download, cancelAsync) =>
  (...args) => ({ downloadAsync: () => download(...args), cancelAsync });

const nextDownload = (download, cancel) =>
  createDownloadResumable.mockImplementationOnce(downloadBy(download, cancel));

const filesKept = () => new Directory(Paths.cache, 'exports').list().map(({ name }) => name);

async function sharedFile() {
  await eventually(() => expect(Sharing.shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = Sharing.shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, content: Buffer.from(await file.bytes()) };
}

beforeEach(async () => {
  createDownloadResumable.mockImplementation(downloadBy(fromServer));
  await deleteExports();
  await signIn();
  await tap('Reports', 'Outstanding Report');
  await see('10 days overdue');
  await tap('Share or export');
});

test('a CSV goes from the server to the share sheet byte for byte', async () => {
  await tap('Share CSV');
  const { name, mimeType, content } = await sharedFile();
  expect(name).toMatch(/^Sahyadri-Roadlines-Outstanding-Report-2027-01-06-\w{5}\.csv$/);
  expect(mimeType).toBe('text/csv');
  expect(content).toEqual(lastBody);
  expect(content.toString()).toMatch(
    /^\ufeffParty,.*\r\nShree Logistics,INV-104,.*,21000.00,5000.00,0.00\r\n$/,
  );
  expect(createDownloadResumable.mock.lastCall[2].sessionType).toBe(1);
});

test('a workbook is fetched again with a new token when the old one has expired', async () => {
  nextDownload((url, uri) => fromServer(url, uri, { headers: { Authorization: 'Bearer expired' } }));
  await tap('Share Excel workbook');
  const { name, mimeType, content } = await sharedFile();
  expect(mimeType).toBe('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet');
  expect(content).toEqual(lastBody);
  expect(content.subarray(0, 2).toString()).toBe('PK');
  expect(filesKept()).toEqual([name]);

  const [first, second] = createDownloadResumable.mock.calls.map(
    ([, , { headers }]) => headers.Authorization,
  );
  expect(second).not.toBe(first);
});

test('a refusal, a Wi-Fi sign-in page, a cut and a full phone each say why, and leave no file', async () => {
  const replying = (status, type, data) => async (url, uri) =>
    save(uri, { status, headers: { 'content-type': type }, data });
  const failing = (message) => async (url, uri) => {
    save(uri, { headers: {}, data: 'Party,Invoice' });
    throw new Error(message);
  };
  const failures = [
    [
      replying(429, 'application/json', '{"code":"too_many_attempts","message":"Let one finish."}'),
      /Let one finish/,
    ],
    [replying(200, 'text/html', '<h1>Accept the terms</h1>'), /connect/i],
    [failing('write failed: ENOSPC (No space left on device)'), /storage is full/],
    [failing('unexpected end of stream'), /connect/i],
  ];
  for (const [download, cause] of failures) {
    nextDownload(download);
    await tap('Share CSV');
    expect(await see(/^Could not create CSV/)).toHaveTextContent(cause);
    expect(filesKept()).toEqual([]);
  }
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

test('Cancel stops the download silently', async () => {
  let end;
  const ended = new Promise((resolve, reject) => {
    end = Platform.OS === 'ios' ? () => reject(new Error('cancelled')) : () => resolve(null);
  });
  const cancel = jest.fn(async () => end());
  nextDownload(() => ended, cancel);

  await tap('Share CSV', 'Cancel');
  expect(cancel).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/^Could not|^Fetching/)).toBeNull();
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});
