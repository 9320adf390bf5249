const { once } = require('node:events');
const path = require('node:path');
const { parseArgs } = require('node:util');
const connect = require('connect');
const Metro = require('metro');
const sirv = require('sirv');

const HOST = '127.0.0.1';
const PROJECT_DIRECTORY = path.join(__dirname, '..');
const BUNDLE_PATH = '/preview.js';
const STATIC_HANDLERS = [
  path.join(__dirname, 'public'),
  path.join(PROJECT_DIRECTORY, 'assets'),
  path.dirname(require.resolve('sql.js')),
].map(directory => sirv(directory, { dev: true }));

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

async function loadWebConfig(port) {
  return Metro.mergeConfig(await Metro.loadConfig({ cwd: PROJECT_DIRECTORY }), {
    resolver: {
      blockList: OUTPUT_DIRECTORY_PATTERN,
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest: resolveWebRequest,
    },
    server: {
      port,
      rewriteRequestUrl: url =>
        url.replace(BUNDLE_PATH, '/dev/index.bundle?platform=web'),
    },
  });
}

/** Rebuilds the changed files on each page load. */
function serveDevelopmentBuild(config) {
  return Metro.runServer(config, {
    host: HOST,
    watch: true,
    waitForBundler: true,
    unstable_extraMiddleware: STATIC_HANDLERS,
  });
}

/** Builds once, minified and without development checks, and then listens. */
async function serveReleaseBuild(config) {
  const { code } = await Metro.runBuild(config, {
    entry: 'dev/index.tsx',
    platform: 'web',
    dev: false,
    minify: true,
  });
  const app = connect();
  STATIC_HANDLERS.forEach(handler => app.use(handler));
  app.use(BUNDLE_PATH, (_request, response) => {
    response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
    response.end(code);
  });
  await once(app.listen(config.server.port, HOST), 'listening');
}

async function startPreview() {
  const { values } = parseArgs({ options: { release: { type: 'boolean' } } });
  const port = Number(process.env.PORT || 8081);
  const serveBuild = values.release ? serveReleaseBuild : serveDevelopmentBuild;
  await serveBuild(await loadWebConfig(port));
  console.log(`\nJotline preview: http://${HOST}:${port}/\n`);
}

startPreview().catch(error => {
  console.error(`The preview did not start: ${error.message}`);
  process.exit(1);
});
