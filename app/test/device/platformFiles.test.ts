import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';

// Native code cannot run without a platform's SDK, so these only show that it is in place.
const read = (path: string) => readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');

const CAMERA = 'node_modules/react-native-vision-camera';
const ANDROID = `${CAMERA}/android/src/main/java/com/mrousavy/camera`;

test.each([
  [
    'the folder under the bundle id stays out of iCloud',
    'app/ios/MachineMaintenance/AppDelegate.swift',
    /appendingPathComponent\(bundleId\b[^}]*isExcludedFromBackup = true/,
  ],
  [
    'an iPhone locks itself again once the camera has left the screen',
    `${CAMERA}/ios/React/CameraView.swift`,
    /isIdleTimerDisabled = isActive && window != nil/,
  ],
  [
    'Android chooses the size at which it scans',
    `${ANDROID}/core/CameraSession+Configuration.kt`,
    /setResolutionSelector.*\s+val pipeline = CodeScannerPipeline/,
  ],
  [
    'Android announces its cameras once they are known',
    `${ANDROID}/react/CameraDevicesManager.kt`,
    /Successfully initialized.*\s+.*sendAvailableDevicesChangedEvent/,
  ],
])('%s', (_name, path, pattern) => {
  expect(read(path)).toMatch(pattern);
});

test('the README asks for the oldest Node that React Native and the SQLite driver take', () => {
  const nodeOf = (folder: string) => JSON.parse(read(`${folder}/package.json`)).engines.node;
  const [oldest, major] = /(\d+)[\d.]+/.exec(nodeOf('node_modules/react-native'));
  expect(read('README.md')).toContain(`Node ${oldest} or later`);
  expect(nodeOf('.')).toBe(`>=${oldest}`);
  expect(nodeOf('node_modules/better-sqlite3')).toContain(`${major}.x`);
});
