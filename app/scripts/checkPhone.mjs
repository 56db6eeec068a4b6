// Everything about the phone builds that can be checked without a platform SDK.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join, parse} from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const MODULES = '../node_modules';
const CLI = `${MODULES}/react-native/cli.js`;
const HERMESC = {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'}[process.platform];
const ANDROID = 'android/app/src/main';
const IOS = 'ios/MachineMaintenance';
const scratch = mkdtempSync(join(tmpdir(), 'check-phone-'));

const run = (file, ...args) => promisify(execFile)(file, args, {maxBuffer: 2 ** 28});
const node = (...args) => run(process.execPath, ...args);
const read = file => readFileSync(file, 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);
const filesUnder = folder => readdirSync(folder, {recursive: true}).map(name => join(folder, name));
const mustExist = (path, namedIn) =>
  assert(existsSync(path), `${namedIn} names ${path}: not found`);

function paths() {
  const named = ['settings.gradle', 'build.gradle', 'app/build.gradle']
    .map(file => `android/${file}`)
    .concat('ios/Podfile')
    .flatMap(file =>
      captures(read(file), /["'](\.\.\/[^"']*)["']/g).map(path => [
        join(dirname(file), path.replace(/_pods$/, '_pods.rb')),
        file,
      ]),
    );
  const project = `${IOS}.xcodeproj/project.pbxproj`;
  const inXcode = captures(read(project), /path = "?((?:\.\.|MachineMaintenance)\/[^";]+)/g);
  named.push(...inXcode.map(path => [join('ios', path), project]));
  for (const catalogue of filesUnder(IOS).filter(file => file.endsWith('Contents.json'))) {
    const images = captures(read(catalogue), /"filename": "([^"]+)"/g);
    named.push(...images.map(image => [join(dirname(catalogue), image), catalogue]));
  }
  named.forEach(([path, file]) => mustExist(path, file));

  for (const font of captures(read(`${IOS}/Info.plist`), /<string>(.+\.ttf)</g)) {
    assert(read(project).includes(`${font} in Resources`), `Xcode does not bundle ${font}`);
  }
  return `${named.length} exist`;
}

function androidResources() {
  const xml = filesUnder(ANDROID).filter(file => file.endsWith('.xml'));
  const declared = new Set(
    xml.flatMap(file => [
      `${parse(dirname(file)).name.split('-')[0]}/${parse(file).name}`,
      ...[...read(file).matchAll(/<(color|string|style) name="(\w+)"/g)].map(
        ([, kind, name]) => `${kind}/${name}`,
      ),
    ]),
  );
  // Those that start with abc_ come from AppCompat.
  const used = xml.flatMap(file => captures(read(file), /[">]@(\w+\/(?!abc_)\w+)/g));
  used.forEach(name => assert(declared.has(name), `No Android resource is called @${name}`));
  return `${used.length} references resolve`;
}

/** The App Store refuses an app that holds a permission's request, even unused, without its text. */
function permissionTexts() {
  const requests = {
    'AVCaptureDevice.requestAccess(for: .video)': 'NSCameraUsageDescription',
    'requestWhenInUseAuthorization()': 'NSLocationWhenInUseUsageDescription',
  };
  const sources = filesUnder(`${MODULES}/react-native-vision-camera/ios`)
    .filter(file => file.endsWith('.swift'))
    .map(read);
  const needed = Object.entries(requests).filter(([call]) =>
    sources.some(text => text.includes(call)),
  );
  for (const [call, key] of needed) {
    assert(read(`${IOS}/Info.plist`).includes(`<key>${key}<`), `${call} needs ${key}`);
  }
  return `${needed.length} for the camera library`;
}

async function fonts() {
  await node('scripts/copyFonts.mjs');
  for (const family of captures(read('src/theme/tokens.ts'), /family\('([\w-]+)'\)/g)) {
    mustExist(`${ANDROID}/assets/fonts/${family}.ttf`, 'The theme');
  }
  return 'copied';
}

async function autolinking() {
  const {project, dependencies} = JSON.parse((await node(CLI, 'config')).stdout);
  assert(project.android && project.ios, 'The React Native CLI finds no native project');
  const native = Object.keys(JSON.parse(read('package.json')).dependencies).filter(
    name => name !== 'react-native' && existsSync(`${MODULES}/${name}/android/src`),
  );
  for (const name of native) {
    const {android, ios} = dependencies[name]?.platforms ?? {};
    assert(android && ios, `${name} is not linked on both platforms`);
    mustExist(android.sourceDir, name);
    mustExist(ios.podspecPath, name);
  }
  return `${native.length} libraries on both platforms`;
}

async function codegen(platform) {
  const out = join(scratch, `codegen-${platform}`);
  const script = `${MODULES}/react-native/scripts/generate-codegen-artifacts.js`;
  await node(script, '--path', process.cwd(), '--targetPlatform', platform, '--outputPath', out);
  const headers = filesUnder(out).filter(file => file.endsWith('.h'));
  assert(headers.length > 0, 'Codegen wrote nothing');
  return `${headers.length} headers`;
}

async function bundle(platform) {
  const [script, bytecode] = ['js', 'hbc'].map(kind => join(scratch, `${platform}.${kind}`));
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js`;
  await node(CLI, 'bundle', ...options.split(' '), '--bundle-output', script);
  for (const webOnly of ['zxing_reader', 'indexedDB.open', 'unstable_createElement']) {
    assert(!read(script).includes(webOnly), `Web code (${webOnly}) is in the phone's bundle`);
  }
  const hermesc = `${MODULES}/hermes-compiler/hermesc/${HERMESC}/hermesc`;
  await run(hermesc, '-O', '-w', '-emit-binary', '-out', bytecode, script);
  return `${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

const CHECKS = {
  'Paths in the native projects': paths,
  'Android resources': androidResources,
  'iOS permission texts': permissionTexts,
  Fonts: fonts,
  Autolinking: autolinking,
  'Android codegen': () => codegen('android'),
  'iOS codegen': () => codegen('ios'),
  'Android bundle': () => bundle('android'),
  'iOS bundle': () => bundle('ios'),
};

for (const [name, check] of Object.entries(CHECKS)) {
  try {
    console.log(`ok    ${name}: ${await check()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${error.message}${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
}
rmSync(scratch, {recursive: true});
console.log('No native code was compiled.');
