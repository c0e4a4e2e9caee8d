import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

const DEV_ONLY_SOURCE_PATTERN =
  /^\/?(dev|tests|e2e|benchmarks)\/|node_modules\/(sql\.js|idb-keyval|react-native-web)\//;
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
const licenses = JSON.parse(readFileSync('src/generated/licenses.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  test(`the ${platform} bundle holds the device adapters`, (context) => {
    context.diagnostic(`${platform} bytecode: ${statSync(bundlePath).size} bytes`);
    assert.ok(sources.some((source) => /^\/?src\/device\/createDeviceServices\.ts$/.test(source)));
  });

  test(`the Licenses screen lists every package in the ${platform} bundle`, () => {
    const bundledNames = new Set(sources.flatMap((source) => PACKAGE_NAME_PATTERN.exec(source)?.[1] ?? []));
    for (const { name } of licenses) bundledNames.delete(name);
    assert.deepEqual([...bundledNames], []);
  });

  test(`the ${platform} bundle holds nothing from dev/ or the tests`, () => {
    assert.deepEqual(
      sources.filter((source) => DEV_ONLY_SOURCE_PATTERN.test(source)),
      [],
    );
  });
}
