import {fileURLToPath} from 'node:url';
import {defineConfig, mergeConfig} from 'vite';
import appConfig from '../app/vite.config.mts';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// The app, with two of its screens wrapped in the demo's.
export default defineConfig(environment =>
  mergeConfig(appConfig(environment), {
    build: {outDir: here('../dist/demo')},
    resolve: {
      alias: {
        '@/screens/entry/SignInScreen': here('app/DemoSignIn.tsx'),
        './SettingsScreen': here('app/DemoSettings.tsx'),
      },
    },
  }),
);
