import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { workletsPlugin } from './worklets-plugin.ts';

const require = createRequire(import.meta.url);

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
/** React Native libraries keep their browser code in `.web` files. */
const extensions = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
/** Some React Native libraries publish JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;
/** SQLite fetches `sqlite3.wasm` by that name, so assets get no hash. */
const output = { assetFileNames: 'assets/[name][extname]' };

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [react(), workletsPlugin],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: {
    extensions,
    alias: [
      {
        find: /^react-native$/,
        replacement: dirname(require.resolve('react-native-web/package.json')),
      },
    ],
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] },
  },
  worker: { format: 'es', rolldownOptions: { output } },
  build: { chunkSizeWarningLimit: 4000, rolldownOptions: { moduleTypes, output } },
}));
