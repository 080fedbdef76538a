/** Covers the whole repository: every relative link in a Markdown file leads to a file, and to a heading in it. */
import { existsSync, globSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const ROOT = join(__dirname, '..');
const PAGES = globSync(['*.md', '{docs,catalogue}/**/*.md'], { cwd: ROOT });

const read = (page) => readFileSync(join(ROOT, page), 'utf8');
const withoutCode = (text) => text.replace(/^```[^]*?^```/gm, '');

/** As GitHub makes them, but for the numbers that it adds to a repeated heading. */
const anchorsOf = (text) =>
  [...withoutCode(text).matchAll(/^#+ (.+)$/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{N} _-]/gu, '')
      .replaceAll(' ', '-'),
  );

function brokenLinks(page, text) {
  const links = [...withoutCode(text).matchAll(/(?:\]\(|src=")([^)"\s]+)/g)].map(([, link]) => link);
  return links.filter((link) => {
    if (/^[a-z]+:/.test(link)) return false;
    const [path, anchor] = link.split('#');
    const target = path ? join(dirname(page), path) : page;
    return !existsSync(join(ROOT, target)) || (anchor && !anchorsOf(read(target)).includes(anchor));
  });
}

test.each(PAGES)('the links in %s resolve', (page) => {
  expect(brokenLinks(page, read(page))).toEqual([]);
});

test('a missing file, picture or heading is found', () => {
  const text = '[a](docs/gone.md) <img src="gone.png"> [b](#gone) [c](#limits) [d](docs/glossary.md#gone)';
  expect(brokenLinks('README.md', text)).toEqual(['docs/gone.md', 'gone.png', '#gone', 'docs/glossary.md#gone']);
});
