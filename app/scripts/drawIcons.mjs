// Draws the app's mark, a nut inside a viewfinder, for every platform: `npm run icons -w app`.
import {writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

// On Android's 108-unit grid, inside the circle of 66 that every launcher's mask leaves whole.
const BRACKETS =
  'M32,42v-5a5,5 0 0 1 5,-5h5M66,32h5a5,5 0 0 1 5,5v5M76,66v5a5,5 0 0 1 -5,5h-5M42,76h-5a5,5 0 0 1 -5,-5v-5';
const NUT =
  'M54,39.5L66.56,46.75V61.25L54,68.5L41.44,61.25V46.75ZM54,47.5a6.5,6.5 0 1 0 0,13a6.5,6.5 0 1 0 0,-13Z';
const [LIGHT, BLUE, DEEP] = ['#1F9DFF', '#0066B2', '#014A82'];

const svg = ({inset, radius}) => {
  const side = 108 - 2 * inset;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${inset} ${inset} ${side} ${side}">
  <linearGradient id="blue" x2="1" y2="1">
    <stop stop-color="${LIGHT}"/><stop offset="0.55" stop-color="${BLUE}"/><stop offset="1" stop-color="${DEEP}"/>
  </linearGradient>
  <rect x="${inset}" y="${inset}" width="${side}" height="${side}" rx="${radius}" fill="url(#blue)"/>
  <path d="${BRACKETS}" fill="none" stroke="#FFF" stroke-width="4" stroke-linecap="round"/>
  <path d="${NUT}" fill="#FFF" fill-rule="evenodd" stroke="#FFF" stroke-width="2" stroke-linejoin="round"/>
</svg>
`;
};
const png = (drawing, pixels) =>
  sharp(Buffer.from(drawing), {density: 1200}).resize(pixels).png({compressionLevel: 9});

const rounded = svg({inset: 20, radius: 15});
const fullBleed = svg({inset: 14, radius: 0});
const IOS = 'ios/MachineMaintenance/Images.xcassets';

writeFileSync('web/public/icon.svg', rounded);
await png(fullBleed, 192).toFile('web/public/icon-192.png');
await png(fullBleed, 512).toFile('web/public/icon-512.png');
await png(fullBleed, 1024).removeAlpha().toFile(`${IOS}/AppIcon.appiconset/AppIcon.png`);
await png(rounded, 288).toFile(`${IOS}/LaunchMark.imageset/LaunchMark.png`);
writeFileSync(
  'android/app/src/main/res/drawable/mark.xml',
  `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="${BRACKETS}"
        android:strokeColor="#FFF" android:strokeWidth="4" android:strokeLineCap="round" />
    <path android:pathData="${NUT}" android:fillColor="#FFF" android:fillType="evenOdd"
        android:strokeColor="#FFF" android:strokeWidth="2" android:strokeLineJoin="round" />
</vector>
`,
);
