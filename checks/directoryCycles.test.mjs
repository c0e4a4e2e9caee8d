import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { posix as path } from 'node:path';
import { test } from 'node:test';

const IMPORT_PATTERN = /from '((?:@\/src|\.{1,2})\/[^']+)'/g;

/** Returns the directories that each directory of `src` imports. */
function readDirectoryGraph() {
  const graph = new Map();
  for (const name of readdirSync('src', { recursive: true })) {
    if (!/(?<!\.test)\.tsx?$/.test(name)) continue;
    const directory = path.dirname(`src/${name.replaceAll('\\', '/')}`);
    const importedDirectories = graph.get(directory) ?? new Set();
    for (const [, specifier] of readFileSync(`src/${name}`, 'utf8').matchAll(IMPORT_PATTERN)) {
      const file = specifier.startsWith('@/') ? specifier.slice(2) : path.join(directory, specifier);
      if (path.dirname(file) !== directory) importedDirectories.add(path.dirname(file));
    }
    graph.set(directory, importedDirectories);
  }
  return graph;
}

/** Returns the shortest import chain from `start` back to itself, or nothing. */
function findCycle(graph, start) {
  const chains = new Map([[start, [start]]]);
  for (const [directory, chain] of chains) {
    for (const imported of graph.get(directory) ?? []) {
      if (imported === start) return [[...chain, start].join(' → ')];
      if (!chains.has(imported)) chains.set(imported, [...chain, imported]);
    }
  }
  return [];
}

test('no directory imports itself through another', () => {
  const graph = readDirectoryGraph();

  assert.deepEqual(
    [...graph.keys()].flatMap((directory) => findCycle(graph, directory)),
    [],
  );
});
