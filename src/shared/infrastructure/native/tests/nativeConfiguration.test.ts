import { readdirSync, readFileSync } from 'node:fs';
import { version } from '../../../../../package.json';
import { LANGUAGES } from '../../../domain/settings';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_BUILD_SCRIPT = 'android/app/build.gradle';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Jotline/Info.plist';
const XCODE_PROJECT = 'ios/Jotline.xcodeproj/project.pbxproj';

function readFile(path: string) {
  return readFileSync(path, 'utf8');
}

/** Returns the first capture group of each match of `pattern`. */
function listCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function readPlistStrings(key: string) {
  const [array] = listCaptures(
    readFile(INFO_PLIST),
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs'),
  );
  return listCaptures(array, /<string>(.*?)</g);
}

describe('Android', () => {
  it('declares no permission but INTERNET, which the release build removes', () => {
    expect(
      listCaptures(
        readFile(ANDROID_MANIFEST),
        /<uses-permission android:name="(.*?)"/g,
      ),
    ).toEqual(['android.permission.INTERNET']);
    expect(readFile('android/app/src/release/AndroidManifest.xml')).toContain(
      'android:name="android.permission.INTERNET" tools:node="remove"',
    );
  });

  it('disables backup before Android 12', () => {
    expect(readFile(ANDROID_MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('excludes the database from cloud backup and includes it in a device transfer', () => {
    const [cloudRules, transferRules] = readFile(
      `${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`,
    ).split('</cloud-backup>');

    expect(readFile(ANDROID_MANIFEST)).toContain(
      '"@xml/data_extraction_rules"',
    );
    expect(cloudRules).toContain('<exclude domain="database" path="." />');
    expect(transferRules).toContain('<include domain="database" path="." />');
  });

  it('signs only the debug build with the debug key', () => {
    expect(
      listCaptures(
        readFile(ANDROID_BUILD_SCRIPT),
        /(\w+) \{\s*signingConfig signingConfigs\.debug/g,
      ),
    ).toEqual(['debug']);
  });

  it('opens a database with an error handler that keeps a corrupt file', () => {
    expect(
      readFile(
        'node_modules/react-native-sqlite-storage/platforms/android/src/main/java/org/pgsqlite/SQLitePlugin.java',
      ),
    ).toContain('null, openFlags, errorHandler)');
  });

  it('declares the languages of the app', () => {
    expect(
      listCaptures(
        readFile(`${ANDROID_RESOURCES}/xml/locale_config.xml`),
        /android:name="(.*?)"/g,
      ),
    ).toEqual(LANGUAGES);
  });

  it('has the version of package.json', () => {
    expect(readFile(ANDROID_BUILD_SCRIPT)).toContain(
      `versionName "${version}"`,
    );
  });
});

describe('iOS', () => {
  it('asks for no permission', () => {
    expect(readFile(INFO_PLIST)).not.toContain('UsageDescription');
  });

  it('declares no tracking and no collected data', () => {
    const manifest = readFile('ios/Jotline/PrivacyInfo.xcprivacy');

    expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(manifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  it('declares the languages of the app', () => {
    expect(readPlistStrings('CFBundleLocalizations')).toEqual(LANGUAGES);
  });

  it.each(readdirSync('assets/fonts').filter(name => name.endsWith('.ttf')))(
    'bundles and registers %s',
    fileName => {
      expect(readFile(XCODE_PROJECT)).toContain(`${fileName} in Resources */,`);
      expect(readPlistStrings('UIAppFonts')).toContain(fileName);
    },
  );

  it('has the version of package.json', () => {
    expect(
      listCaptures(readFile(XCODE_PROJECT), /MARKETING_VERSION = (.*);/g),
    ).toEqual([version, version]);
  });
});
