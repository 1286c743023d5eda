import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const APP_SOURCE_FILE = /\/mobile\/src\/.*\.tsx?$/;
const WORKLET_MARKER = /react-native-(reanimated|gesture-handler|worklets)|'worklet'/;

/** Runs the Babel plugin that Metro runs, so that animated styles track their shared values. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: APP_SOURCE_FILE, code: WORKLET_MARKER },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
