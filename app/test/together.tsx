// Loading React Native and the app takes longer than most files' tests, and Jest does it anew for each
// file. So `npm test` runs them all from here. `npx jest NAME` still runs one by itself.
import {readdirSync} from 'node:fs';
import './support/openApp';

const files = readdirSync(__dirname, {recursive: true, encoding: 'utf8'}).filter(name =>
  name.endsWith('.test.tsx'),
);

describe.each(files.sort())('%s', name => {
  require(`./${name}`);
});
