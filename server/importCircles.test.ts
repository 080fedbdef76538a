/** Covers the whole repository. Imports of types and `import()` count too: a reader has to follow them all the same. */
import { readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import ts from 'typescript';

const ROOT = join(__dirname, '..');
const ENDINGS = ['.ts', '.tsx', '.web.ts', '.web.tsx', '/index.ts', '/index.tsx'];

function importGraph() {
  const { config } = ts.readConfigFile(join(ROOT, 'tsconfig.json'), ts.sys.readFile);
  const files = new Set(ts.parseJsonConfigFileContent(config, ts.sys, ROOT).fileNames.map((file) => join(file)));
  const importsOf = (file) =>
    ts
      .preProcessFile(readFileSync(file, 'utf8'))
      .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
      .flatMap(({ fileName }) => ENDINGS.map((ending) => join(dirname(file), fileName + ending)))
      // A browser twin takes its types from the phone's file, under the name that they share.
      .filter((target) => files.has(target) && target !== file)
      .map((target) => relative(ROOT, target));
  return new Map([...files].map((file) => [relative(ROOT, file), importsOf(file)]));
}

function circlesIn(graph) {
  const circles = [];
  const done = new Set();
  function visit(file, path) {
    if (path.includes(file)) circles.push([...path.slice(path.indexOf(file)), file].join(' → '));
    else if (!done.has(file)) {
      for (const target of graph.get(file)) visit(target, [...path, file]);
      done.add(file);
    }
  }
  for (const file of graph.keys()) visit(file, []);
  return circles;
}

test('no file imports itself through others', () => {
  expect(circlesIn(importGraph())).toEqual([]);
});

test('a new circle is found', () => {
  const graph = importGraph();
  graph.get(join('server', 'time.ts')).push(join('server', 'app.ts'));
  expect(circlesIn(graph)).not.toEqual([]);
});
