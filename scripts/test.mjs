// Runs the three suites. Jest is one process, so it runs beside Vitest, and its report comes after.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, statfsSync} from 'node:fs';
import {text} from 'node:stream/consumers';

// The tests make and drop over a hundred databases, which is quicker in memory than on a disk.
const memory = existsSync('/dev/shm') && statfsSync('/dev/shm');
if (memory && memory.bavail * memory.bsize > 4e9) {
  process.env.TMPDIR ??= '/dev/shm';
}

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
