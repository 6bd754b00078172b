import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import { runServer } from 'metro';
import { readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';

const host = '127.0.0.1';
const port = Number(process.env.PORT ?? 8081);
const projectRoot = path.resolve(__dirname, '../..');
const defaultConfig = getDefaultConfig(projectRoot);

const config = mergeConfig(defaultConfig, {
  server: { port },
  // Without this, Metro serves stale code after an edit.
  watchFolders: [projectRoot],
  reporter: {
    update(event) {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  },
  resolver: {
    platforms: ['web'],
    assetExts: [...(defaultConfig.resolver?.assetExts ?? []), 'wasm'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});

function serveIndexPage(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) {
  if (request.url?.split('?')[0] !== '/') {
    next();
    return;
  }
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(readFileSync(path.join(projectRoot, 'dev/preview/index.html')));
}

runServer(config, {
  host,
  unstable_extraMiddleware: [serveIndexPage],
  onReady: () => console.log(`Keyfolio preview: http://localhost:${port}/`),
}).catch(error => {
  console.error(`Cannot serve the preview on port ${port}: ${error.message}`);
  process.exit(1);
});
