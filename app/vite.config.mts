import react from '@vitejs/plugin-react';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {brotliCompressSync, gzipSync} from 'node:zlib';
import {defineConfig, type Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {startChunks} from './scripts/startChunks.mts';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
const reactNativeWeb = dirname(
  createRequire(import.meta.url).resolve('react-native-web/package.json'),
);
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** The server sends these copies as they are, so no request pays for compression. */
const precompress: Plugin = {
  name: 'precompress',
  apply: 'build',
  closeBundle: {
    order: 'post',
    sequential: true,
    handler() {
      const {outDir} = this.environment.config.build;
      for (const name of readdirSync(outDir, {recursive: true, encoding: 'utf8'})) {
        if (/\.(js|css|html|wasm|svg)$/.test(name)) {
          const bytes = readFileSync(join(outDir, name));
          writeFileSync(join(outDir, `${name}.br`), brotliCompressSync(bytes));
          writeFileSync(join(outDir, `${name}.gz`), gzipSync(bytes, {level: 9}));
        }
      }
    },
  },
};

/** The font's and the icons' licences ask to travel with them. */
const licences: Plugin = {
  name: 'licences',
  generateBundle() {
    for (const [name, from] of Object.entries({lato: '@fontsource/lato', lucide: 'lucide-react'})) {
      const source = readFileSync(here(`../node_modules/${from}/LICENSE`));
      this.emitFile({type: 'asset', fileName: `licences/${name}.txt`, source});
    }
  },
};

export default defineConfig(({mode}) => ({
  root: here('web'),
  base: '/app/',
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  resolve: {
    extensions,
    alias: [
      {find: '@', replacement: here('src')},
      {find: /^react-native$/, replacement: reactNativeWeb},
      // The same icons as plain SVG, which keeps react-native-svg out of the first download.
      {find: 'lucide-react-native', replacement: 'lucide-react'},
    ],
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}}},
  worker: {format: 'es'},
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1200,
    // react-native-qrcode-svg ships JSX in .js files.
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
  plugins: [
    react(),
    VitePWA({
      injectRegister: false,
      workbox: {
        globPatterns: ['**/*.{js,css,html,wasm,woff2,svg,png}'],
        navigateFallback: '/app/index.html',
        // Every screen's address, and the server's bare one, which people type.
        navigateFallbackAllowlist: [/^\/(app(\/[^.?]*)?)?(\?|$)/],
        clientsClaim: true,
      },
      manifest: {
        name: 'Machine Maintenance',
        short_name: 'Maintenance',
        description: 'Report a machine, fix it, and follow the work.',
        // Home's address is `/app`, which lies outside `/app/`.
        scope: '/',
        theme_color: '#E2E9F2',
        background_color: '#F5F6F8',
        icons: [192, 512].map(size => ({
          src: `icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
        })),
      },
    }),
    startChunks,
    licences,
    precompress,
  ],
}));
