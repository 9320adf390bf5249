// Runs the steps of a native release build that need no Android SDK or Xcode.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'native');
const PLATFORMS = ['android', 'ios'];
const MAX_ANDROID_BYTECODE_BYTE_COUNT = 5_500_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|e2e|bench)\/|^src\/.*\/tests\/|^node_modules\/(react-native-web|react-dom|sql\.js|drizzle-orm)\//;
const HERMES_COMPILER_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageDirectory(packageName) {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

/** Returns the standard output. A failure throws an error that includes both streams. */
function runCommand(executablePath, commandArguments) {
  return execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runReactNativeCli(...commandArguments) {
  const cliPath = path.join(resolvePackageDirectory('react-native'), 'cli.js');
  return runCommand(process.execPath, [cliPath, ...commandArguments]);
}

function hasNativeCode(packageName) {
  return fs
    .readdirSync(resolvePackageDirectory(packageName))
    .some(fileName => fileName.endsWith('.podspec'));
}

function checkAutolinking() {
  const config = JSON.parse(runReactNativeCli('config'));
  assert.equal(config.project.android.applicationId, 'app.jotline');
  assert.equal(config.project.ios.xcodeProject.name.split('.')[0], 'Jotline');

  const nativePackageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const packageName of nativePackageNames) {
    for (const platform of PLATFORMS) {
      assert.ok(
        config.dependencies[packageName]?.platforms[platform],
        `Package is not autolinked: packageName=${packageName}, platform=${platform}`,
      );
    }
  }
  console.log(`Autolinking: ${nativePackageNames.length} packages`);
}

function checkCodegen(platform) {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runReactNativeCli(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  );
  const headerCount = fs
    .readdirSync(outputPath, { recursive: true })
    .filter(fileName => fileName.endsWith('.h')).length;
  assert.ok(headerCount > 0, `Codegen wrote no header: platform=${platform}`);
  console.log(`Codegen (${platform}): ${headerCount} headers`);
}

/** Returns the path of the bundle. Its source map is at that path plus `.map`. */
function buildReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, which leave minification to the Hermes compiler.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  return bundlePath;
}

function checkBundleSources(platform, bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  assert.ok(
    sourcePaths.includes('src/app/App.tsx'),
    `Bundle does not contain src/app/App.tsx: platform=${platform}`,
  );
  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_SOURCE_PATTERN.test(sourcePath),
  );
  assert.ok(
    developmentPaths.length === 0,
    `Bundle contains development code: platform=${platform}, paths=${developmentPaths.join(', ')}`,
  );
  console.log(`Bundle (${platform}): ${sourcePaths.length} modules`);
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    path.join(
      resolvePackageDirectory('hermes-compiler'),
      'hermesc',
      HERMES_COMPILER_PATHS[process.platform],
    ),
    // The flags of the Gradle plugin's release build.
    [
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return fs.statSync(bytecodePath).size;
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();

for (const platform of PLATFORMS) {
  checkCodegen(platform);
  const bundlePath = buildReleaseBundle(platform);
  checkBundleSources(platform, bundlePath);

  const byteCount = compileBytecode(bundlePath);
  console.log(`Bytecode (${platform}): ${(byteCount / 1e6).toFixed(2)} MB`);
  if (platform === 'android') {
    assert.ok(
      byteCount < MAX_ANDROID_BYTECODE_BYTE_COUNT,
      `Android bytecode is too large: byteCount=${byteCount}, maxByteCount=${MAX_ANDROID_BYTECODE_BYTE_COUNT}`,
    );
  }
}
