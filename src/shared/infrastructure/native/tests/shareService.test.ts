import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

const nativeModule = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  open: jest.fn(),
};
// react-native-share looks up its native module on import.
NativeModules.RNShare = nativeModule;
const { shareService } = jest.requireActual('../shareService');

const PLAN = { subject: 'Garden planner', text: '[ ] Order timber' };
const LONG_TEXT = 'ü'.repeat(50_001);

function getNativeOptions() {
  return nativeModule.open.mock.lastCall[0];
}

function decodeSharedFile() {
  const [, base64] = getNativeOptions().urls[0].split(';base64,');
  return Buffer.from(base64, 'base64').toString('utf8');
}

beforeEach(() => {
  nativeModule.open.mockResolvedValue({ success: true, message: 'OK' });
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(24);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
});

describe('shareText', () => {
  it('passes the text and the subject to the share sheet', async () => {
    await shareService.shareText(PLAN);

    expect(getNativeOptions()).toMatchObject({
      subject: 'Garden planner',
      message: '[ ] Order timber',
    });
  });

  it.each([
    ['completed', { success: true, message: 'OK' }],
    ['cancelled', { success: false, message: 'CANCELED' }],
  ])('reports a %s share as presented', async (_name, nativeResult) => {
    nativeModule.open.mockResolvedValue(nativeResult);

    expect(await shareService.shareText(PLAN)).toBe('presented');
  });

  it('reports that no app is available', async () => {
    nativeModule.open.mockRejectedValue(new Error('not_available'));

    expect(await shareService.shareText(PLAN)).toBe('noAppAvailable');
  });

  it('rejects with any other error', async () => {
    nativeModule.open.mockRejectedValue(new Error('activityError'));

    await expect(shareService.shareText(PLAN)).rejects.toThrow('activityError');
  });

  it('shares 50,000 characters as text on Android', async () => {
    await shareService.shareText({ ...PLAN, text: 'a'.repeat(50_000) });

    expect(getNativeOptions().message).toHaveLength(50_000);
  });

  it('shares 50,001 characters as a .txt file on Android', async () => {
    await shareService.shareText({ ...PLAN, text: LONG_TEXT });

    expect(getNativeOptions().message).toBeUndefined();
    expect(getNativeOptions().filenames).toEqual(['Garden planner.txt']);
    expect(decodeSharedFile()).toBe(LONG_TEXT);
  });

  it('shares 50,001 characters as text on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await shareService.shareText({ ...PLAN, text: LONG_TEXT });

    expect(getNativeOptions().message).toBe(LONG_TEXT);
  });

  it.each([
    ['reserved characters', 'Plan 1/2: ../why?', 'Plan 1_2_ .._why_.txt'],
    ['480 bytes', '🌱'.repeat(120), `${'🌱'.repeat(60)}.txt`],
  ])(
    'builds a valid file name from a subject with %s',
    async (_name, subject, fileName) => {
      await shareService.shareText({ subject, text: LONG_TEXT });

      expect(getNativeOptions().filenames).toEqual([fileName]);
    },
  );
});

describe('shareFile', () => {
  const FILE = {
    fileName: 'jotline-backup.json',
    mimeType: 'application/json',
    text: '{"title":"Œuvre 🌱"}',
  };

  it.each(['android', 'ios'])(
    'keeps the name, type and text on %s',
    async os => {
      jest.replaceProperty(Platform, 'OS', os);

      await shareService.shareFile(FILE);

      expect(getNativeOptions()).toMatchObject({
        filenames: ['jotline-backup.json'],
        type: 'application/json',
      });
      expect(decodeSharedFile()).toBe('{"title":"Œuvre 🌱"}');
    },
  );

  it('writes the file to internal storage', async () => {
    await shareService.shareFile(FILE);

    expect(getNativeOptions().useInternalStorage).toBe(true);
  });
});
