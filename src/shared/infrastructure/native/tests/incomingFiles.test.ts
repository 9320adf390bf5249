import { Linking } from 'react-native';
import { createIncomingFileSource } from '../createIncomingFileSource';
import { readFileUrl } from '../fileUrlReader';

const ANDROID_URL = 'content://downloads/backup.json';
const IOS_URL = 'file:///Documents/Inbox/backup.json';
const INVALID_UTF8_URL = 'file:///Documents/Inbox/binary.json';
const BLOBS_BY_URL = {
  [ANDROID_URL]: { size: 7, text: 'android' },
  [IOS_URL]: { size: 3, text: 'ios' },
  [INVALID_UTF8_URL]: { size: 2, text: undefined },
};

let requestedUrls;
let decodedBlobs;

class FakeXMLHttpRequest {
  open(_method, url) {
    requestedUrls.push(url);
    this.response = BLOBS_BY_URL[url];
  }

  send() {
    const isReadable = this.response && this.responseType === 'blob';
    setImmediate(isReadable ? this.onload : this.onerror);
  }
}

class FakeFileReader {
  readAsText(blob) {
    decodedBlobs.push(blob);
    this.result = blob.text;
    setImmediate(this.onloadend);
  }
}

beforeEach(() => {
  requestedUrls = [];
  decodedBlobs = [];
  Object.assign(globalThis, {
    XMLHttpRequest: FakeXMLHttpRequest,
    FileReader: FakeFileReader,
  });
});

describe('readFileUrl', () => {
  it.each([
    [ANDROID_URL, 'android'],
    [IOS_URL, 'ios'],
  ])('reads %s', async (url, text) => {
    expect(await readFileUrl(url, 100)).toEqual({ status: 'read', text });
  });

  it.each([
    'https://example.org/backup.json',
    'https://example.org/?file:backup.json',
    'data:application/json,{}',
    'contents://downloads/backup.json',
    '/Documents/backup.json',
  ])('refuses %s without a request', async url => {
    expect(await readFileUrl(url, 100)).toEqual({ status: 'unreadable' });
    expect(requestedUrls).toEqual([]);
  });

  it('reads a file of exactly maxByteCount', async () => {
    expect(await readFileUrl(ANDROID_URL, 7)).toMatchObject({ status: 'read' });
  });

  it('does not decode a file above maxByteCount', async () => {
    expect(await readFileUrl(ANDROID_URL, 6)).toEqual({ status: 'tooLarge' });
    expect(decodedBlobs).toEqual([]);
  });

  it.each([
    ['a missing file', 'file:///missing.json'],
    ['invalid UTF-8', INVALID_UTF8_URL],
  ])('reports %s as unreadable', async (_name, url) => {
    expect(await readFileUrl(url, 100)).toEqual({ status: 'unreadable' });
  });
});

describe('createIncomingFileSource', () => {
  const listener = jest.fn();

  async function readReportedTexts() {
    await new Promise(setImmediate);
    const results = await Promise.all(
      listener.mock.calls.map(([file]) => file.readText(100)),
    );
    return results.map(result => result.text);
  }

  beforeEach(() => {
    jest.clearAllMocks();
    Linking.getInitialURL.mockResolvedValue(ANDROID_URL);
  });

  it('reports no file after an ordinary launch', async () => {
    Linking.getInitialURL.mockResolvedValue(null);

    createIncomingFileSource().subscribe(listener);

    expect(await readReportedTexts()).toEqual([]);
  });

  it('reports the launch file once across subscriptions', async () => {
    const source = createIncomingFileSource();
    source.subscribe(listener);
    await readReportedTexts();

    source.subscribe(listener);

    expect(await readReportedTexts()).toEqual(['android']);
  });

  it('keeps the launch file when the first subscription ends at once', async () => {
    const source = createIncomingFileSource();
    const unsubscribe = source.subscribe(jest.fn());
    unsubscribe();

    source.subscribe(listener);

    expect(await readReportedTexts()).toEqual(['android']);
  });

  it('reports a file that is opened while the app runs', async () => {
    Linking.getInitialURL.mockResolvedValue(null);
    createIncomingFileSource().subscribe(listener);
    const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

    emitUrlEvent({ url: IOS_URL });

    expect(await readReportedTexts()).toEqual(['ios']);
  });

  it('does not repeat a url event that Android then returns as the initial URL', async () => {
    const source = createIncomingFileSource();
    source.subscribe(listener);
    const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

    emitUrlEvent({ url: ANDROID_URL });

    expect(await readReportedTexts()).toEqual(['android']);
  });
});
