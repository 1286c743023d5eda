import { build, createServer, preview } from 'vite';
import type { CommonServerOptions, Connect, Plugin } from 'vite';
import { AIRPLANE_COOKIE, API_PROXY_PATH } from '../simulator/apiProxy';
import { createViteConfig } from './viteConfig';

interface PreviewHost {
  /** Ends with a slash. */
  url: string;
  close(): Promise<void>;
}

const dropOfflineRequests: Connect.NextHandleFunction = (request, _response, next) => {
  if (request.headers.cookie?.includes(AIRPLANE_COOKIE)) request.socket.destroy();
  else next();
};

const airplaneModePlugin: Plugin = {
  name: 'airplane-mode',
  configureServer: server => void server.middlewares.use(API_PROXY_PATH, dropOfflineRequests),
  configurePreviewServer: server =>
    void server.middlewares.use(API_PROXY_PATH, dropOfflineRequests),
};

function createHostOptions(apiUrl: string, port: number): CommonServerOptions {
  return {
    port,
    host: '127.0.0.1',
    strictPort: true,
    headers: { 'Service-Worker-Allowed': '/' },
    proxy: {
      [`${API_PROXY_PATH}/`]: {
        target: apiUrl,
        rewrite: path => path.slice(API_PROXY_PATH.length),
      },
    },
  };
}

/** Serves the preview from source, with hot reloading. */
export async function servePreviewSource(apiUrl: string, port: number): Promise<PreviewHost> {
  const config = createViteConfig('development');
  const server = await createServer({
    ...config,
    plugins: [config.plugins, airplaneModePlugin],
    server: createHostOptions(apiUrl, port),
  });
  await server.listen();
  return { url: `http://127.0.0.1:${port}/`, close: () => server.close() };
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  const config = createViteConfig('production');
  await build({
    ...config,
    build: { ...config.build, outDir: outputDirectory, emptyOutDir: true },
  });
}

/** Serves the output of `buildPreview` on a free port. */
export async function servePreviewBuild(
  apiUrl: string,
  buildDirectory: string,
): Promise<PreviewHost> {
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    plugins: [airplaneModePlugin],
    build: { outDir: buildDirectory },
    preview: createHostOptions(apiUrl, 0),
  });
  const [url] = server.resolvedUrls?.local ?? [];
  return { url, close: () => server.close() };
}
