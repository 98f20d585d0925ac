import { defineConfig } from 'vite';
import { compileHint } from './scripts/compile-hint-plugin.mjs';
import { serviceWorker } from './scripts/service-worker-plugin.mjs';

// The web build. Metro makes the phone bundles; for the web it neither drops unused code nor keeps
// what two lazy screens share out of the first download.
export default defineConfig({
  root: 'web',
  plugins: [compileHint(), serviceWorker()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: {
      // React Native libraries ship JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false },
      output: { codeSplitting: { groups: [{ name: 'app', tags: ['$initial'] }] } },
    },
  },
});
