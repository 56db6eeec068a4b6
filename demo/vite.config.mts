import {fileURLToPath} from 'node:url';
import {defineConfig, mergeConfig, type Plugin} from 'vite';
import appConfig from '../app/vite.config.mts';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// The app, with two of its screens wrapped in the demo's.
export default defineConfig(environment => {
  const app = appConfig(environment);
  // The demo is served on loopback, where compressing its files only makes the build slow.
  app.plugins = app.plugins?.filter(plugin => (plugin as Plugin).name !== 'precompress');
  return mergeConfig(app, {
    build: {outDir: here('../dist/demo')},
    resolve: {
      alias: {
        '@/screens/entry/SignInScreen': here('app/DemoSignIn.tsx'),
        './SettingsScreen': here('app/DemoSettings.tsx'),
      },
    },
  });
});
