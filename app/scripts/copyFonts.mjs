// Gradle runs this before it builds.
import {cpSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

process.chdir(fileURLToPath(new URL('../..', import.meta.url)));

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
