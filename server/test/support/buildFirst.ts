import {execFileSync} from 'node:child_process';

export function setup() {
  execFileSync(process.execPath, ['scripts/setup.mjs', 'server'], {stdio: 'inherit'});
}
