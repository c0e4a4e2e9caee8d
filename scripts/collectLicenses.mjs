/** Writes the license of every package that ships in the app to the file that the Licenses screen reads. */
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/generated/licenses.json';
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;

/** Dependencies of Expo and React Native that run only at build time. `npm run test:release` catches an omission. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime)|@expo\/(?!vector-icons|devtools)|@react-native\/(codegen|community-cli|gradle)|@types\/|babel-|expo-modules-autolinking|hermes-|metro-(?!runtime)|pretty-format|react-devtools|tinyglobby|xml2js|yargs)/;

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Resolves `name` from `directory` as Node does. */
function findPackageDirectory(name, directory) {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (path.dirname(directory) === directory) throw new Error(`Package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(directory));
}

function readLicenseText(directory, licenseName) {
  const texts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  // Joins hard-wrapped lines, so that the text reflows on a narrow screen.
  const text = texts
    .join('\n\n')
    .replace(/\r/g, '')
    .replace(/(?<=\S) *\n *(?=\S)/g, ' ');
  return text.trim() || `Licensed under ${licenseName}.`;
}

function collectLicenses(directory, licensesByName) {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (licensesByName.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
    const packageDirectory = findPackageDirectory(name, directory);
    const { license = 'See text' } = readManifest(packageDirectory);
    licensesByName.set(name, { name, license, text: readLicenseText(packageDirectory, license) });
    collectLicenses(packageDirectory, licensesByName);
  }
  return licensesByName;
}

const licenses = [...collectLicenses(process.cwd(), new Map()).values()];
licenses.sort((first, second) => first.name.replace('@', '').localeCompare(second.name.replace('@', '')));
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(licenses));
