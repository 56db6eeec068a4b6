// Runs the three suites. Jest is one process, so it runs beside Vitest, and its report comes after.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';

const start = (script, stdio) => spawn(`npm run ${script}`, {shell: true, stdio});
const passes = async child => (await once(child, 'close'))[0] === 0;

const phone = start('test:phone 2>&1', ['ignore', 'pipe', 'inherit']);
const [report, ...passed] = await Promise.all([
  text(phone.stdout),
  passes(phone),
  passes(start('test:unit', 'inherit')),
]);
console.log(report);
const allPass = passed.every(Boolean) && (await passes(start('test:browser', 'inherit')));
process.exitCode = allPass ? 0 : 1;
