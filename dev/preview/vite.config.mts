import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createPdfPlugin } from './pdfPlugin.mts';

const API_ROUTES =
  '^/(auth|codes|consents|content|deletion|diary|feedback|me|media|predictions|static|study|ws)([/?]|$)';

// `.web.js` selects the browser renderers that UI libraries ship. No file of the app matches it.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-toast-message publishes JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const pages = ['index.html', 'app.html'].map((page) =>
  fileURLToPath(new URL(page, import.meta.url).href),
);

export default defineConfig(({ mode }) => ({
  plugins: [react(), createPdfPlugin()],
  clearScreen: false,
  // The fake API's video URLs point at these files.
  publicDir: '../../server/content/shipped/videos',
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    chunkSizeWarningLimit: Infinity,
    emptyOutDir: true,
    minify: mode === 'production',
    rolldownOptions: { input: pages, moduleTypes },
  },
  server: {
    strictPort: true,
    proxy: {
      [API_ROUTES]: { target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`, ws: true },
    },
  },
}));
