// Starts one Metro server for the phone and for the browser preview. `react-native start` cannot
// serve the preview, because it answers `/` with a page of its own.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { createDevServerMiddleware } = require('@react-native-community/cli-server-api');
const { createDevMiddleware } = require('@react-native/dev-middleware');
const Metro = require('metro');
const { withPreviewPlatform } = require('./previewConfig');

const PAGE_PATH = path.join(__dirname, '../preview/index.html');

function servePreviewPage(request, response, next) {
  if (request.url.split('?')[0] !== '/') {
    next();
    return;
  }
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(fs.readFileSync(PAGE_PATH));
}

function readOptions() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8081' },
      'reset-cache': { type: 'boolean', default: false },
    },
  });
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`--port must be an integer from 1 to 65535, received "${values.port}"`);
  }
  return { port, resetCache: values['reset-cache'] };
}

async function startServer() {
  const { port, resetCache } = readOptions();
  const serverUrl = `http://localhost:${port}`;
  const config = withPreviewPlatform(await Metro.loadConfig({ port, resetCache }));
  const reporter = new Metro.TerminalReporter(new Metro.Terminal(process.stdout));
  // The endpoints that a debug build calls: status, reload and React Native DevTools.
  const phoneApi = createDevServerMiddleware({ host: 'localhost', port, watchFolders: [] });
  const debuggerApi = createDevMiddleware({
    serverBaseUrl: serverUrl,
    // DevTools opens in the browser. The standalone shell is a download at each first start.
    unstable_experiments: { enableStandaloneFuseboxShell: false },
  });

  await Metro.runServer(
    { ...config, reporter },
    {
      waitForBundler: true,
      unstable_extraMiddleware: [servePreviewPage, phoneApi.middleware, debuggerApi.middleware],
      websocketEndpoints: { ...phoneApi.websocketEndpoints, ...debuggerApi.websocketEndpoints },
    },
  );
  console.log(`\nPreview: ${serverUrl}/`);
  console.log('Phone:   run `npm run android` or `npm run ios` in a second terminal\n');
}

startServer().catch(error => {
  console.error(`The development server did not start: ${error.message}`);
  process.exit(1);
});
