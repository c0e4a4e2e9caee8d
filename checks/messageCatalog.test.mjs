import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

function readCatalogs() {
  return readdirSync('locales').map((name) => readFileSync(`locales/${name}`, 'utf8'));
}

test('the catalogs hold exactly the messages of the source', () => {
  const catalogs = readCatalogs();

  execSync('npx lingui extract --clean', { stdio: 'pipe' });

  assert.ok(
    readCatalogs().join() === catalogs.join(),
    'locales/ was stale. Run `npm run messages` and commit.',
  );
});
