import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin';

// `.web.js` selects the libraries' own browser builds. The app has no such files.
const EXTENSIONS = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// The toast and QR code libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

function resolvePreviewPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    'process.env.NODE_ENV': JSON.stringify(mode),
    global: 'globalThis',
  };
  return {
    mode,
    define,
    root: resolvePreviewPath(''),
    cacheDir: resolvePreviewPath('../.cache/vite'),
    configFile: false,
    envPrefix: 'MAPBOX_TOKEN',
    logLevel: 'error',
    oxc: { jsx: { development: mode === 'development' } },
    plugins: [createWorkletsPlugin(), react()],
    // This workspace's `react-native` is react-native-web; dedupe resolves every import to it.
    resolve: { dedupe: ['react', 'react-native', 'react-native-web'], extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    worker: { format: 'es' },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(resolvePreviewPath),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
