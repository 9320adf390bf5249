const path = require('node:path');
const { parseArgs } = require('node:util');
const Metro = require('metro');
const sirv = require('sirv');

const HOST = '127.0.0.1';
const PROJECT_DIRECTORY = path.join(__dirname, '..');
const STATIC_DIRECTORIES = [
  path.join(__dirname, 'public'),
  path.join(PROJECT_DIRECTORY, 'assets'),
  path.dirname(require.resolve('sql.js')),
];

// Metro's watcher throws when a directory disappears while it is being scanned.
const OUTPUT_DIRECTORY_PATTERN = new RegExp(
  `^${PROJECT_DIRECTORY.replace(/\W/g, '\\$&')}.(android|ios|build|coverage|screenshots|test-results)\\b`,
);

function resolveWebRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

async function startServer({ port, isRelease }) {
  const bundleUrl = `/dev/index.bundle?platform=web&dev=${!isRelease}&minify=${isRelease}`;
  const config = Metro.mergeConfig(
    await Metro.loadConfig({ cwd: PROJECT_DIRECTORY }),
    {
      resolver: {
        blockList: OUTPUT_DIRECTORY_PATTERN,
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser'],
        resolveRequest: resolveWebRequest,
      },
      server: {
        port,
        rewriteRequestUrl: url => url.replace('/preview.js', bundleUrl),
      },
    },
  );
  await Metro.runServer(config, {
    host: HOST,
    watch: !isRelease,
    waitForBundler: true,
    unstable_extraMiddleware: STATIC_DIRECTORIES.map(directory =>
      sirv(directory, { dev: true }),
    ),
  });
  console.log(`\nJotline preview: http://${HOST}:${port}/\n`);
}

const { values } = parseArgs({ options: { release: { type: 'boolean' } } });

startServer({
  port: Number(process.env.PORT || 8081),
  isRelease: values.release === true,
}).catch(error => {
  console.error(`The preview did not start: ${error.message}`);
  process.exit(1);
});
