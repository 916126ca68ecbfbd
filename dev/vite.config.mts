import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { require } from 'tsx/cjs/api';
import { defineConfig, type Plugin } from 'vite';

// Through tsx, because the server shares the app's source, which is written for Metro.
const { servicesPlugin }: typeof import('./server/plugin') = require('./server/plugin', import.meta
  .url);

// For the libraries' own browser builds. The app has no such files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const USES_WORKLETS =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom)\/.*\.js$/;

/** Does what Metro does for the animation libraries. The app itself writes no worklets. */
const worklets = (): Plugin => ({
  name: 'worklets',
  async transform(code, filename) {
    if (!USES_WORKLETS.test(filename)) {
      return null;
    }
    const options = { filename, configFile: false, babelrc: false };
    return (await transformAsync(code, { ...options, plugins: ['react-native-worklets/plugin'] }))
      ?.code;
  },
});

export default defineConfig(({ command, mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), worklets(), servicesPlugin(mode === 'live')],
  define: { global: 'globalThis', __DEV__: command === 'serve' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, plugins: [worklets()] },
  },
  worker: { format: 'es' as const },
  server: { host: '127.0.0.1' },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 5000 },
}));
