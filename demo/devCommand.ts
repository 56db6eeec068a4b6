// The demo behind Vite, which reloads the screens as they are edited.
import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';
import {announce, launchDemo} from './server/launchDemo';

const vite = await createServer({
  configFile: fileURLToPath(new URL('vite.config.mts', import.meta.url)),
  server: {proxy: {'^/(?!app/)': {target: await launchDemo('0'), ws: true}}},
});
await vite.listen();
vite.resolvedUrls?.local.forEach(url => announce(url));
