// Gradle and the Podfile run this before they read the native libraries.
import {execFileSync, spawnSync} from 'node:child_process';
import {cpSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

process.chdir(fileURLToPath(new URL('../..', import.meta.url)));

const PATCH = 'app/patches/image-resizer.patch';
if (spawnSync('git', ['apply', '--reverse', '--check', PATCH]).status !== 0) {
  execFileSync('git', ['apply', '--whitespace=nowarn', PATCH], {stdio: 'inherit'});
}

// Android finds a font by its file's name. Xcode reads the same files where they are.
for (const [weight, family] of [
  ['700Bold', 'Lato-Bold'],
  ['900Black', 'Lato-Black'],
]) {
  cpSync(
    `node_modules/@expo-google-fonts/lato/${weight}/Lato_${weight}.ttf`,
    `app/android/app/src/main/assets/fonts/${family}.ttf`,
  );
}
