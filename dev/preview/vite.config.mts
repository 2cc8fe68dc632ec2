import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

import { API_PREFIX } from './addresses.mts';
import { createApiProxy } from './apiProxy.mts';

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8080';

/** `.web.js` selects the browser files of UI libraries. The app has none. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\/src\/.*\.tsx?$/, exclude: /\/(node_modules|dev\/preview)\// },
      code: /worklet|react-native-reanimated|react-native-gesture-handler/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: '../../build/vite',
  clearScreen: false,
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  plugins: [workletsPlugin],
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { [`${API_PREFIX}/`]: createApiProxy(apiUrl) },
  },
  preview: { port },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 8_000,
    // Libraries' 'use client' directives mean nothing without server components.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
