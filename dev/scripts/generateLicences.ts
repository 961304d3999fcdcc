// Usage: tsx dev/scripts/generateLicences.ts <outputDirectory of `expo export --source-maps`>
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../../package.json';

const OUTPUT_PATH = 'assets/licences.json';
const SQLCIPHER_SOURCE_PATH = 'node_modules/expo-sqlite/vendor/sqlcipher/sqlite3.c';

interface Notice {
  name: string;
  licence: string;
  text: string;
}

function listBundledPackageDirectories(exportDirectory: string): string[] {
  return readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .flatMap(
      (path): string[] => JSON.parse(readFileSync(join(exportDirectory, path), 'utf8')).sources,
    )
    .flatMap((source) => source.match(/(node_modules\/(@[^/]+\/)?[^/]+\/)+/)?.[0] ?? []);
}

function readNotice(packageDirectory: string): Notice {
  const manifest = JSON.parse(readFileSync(join(packageDirectory, 'package.json'), 'utf8'));
  const texts = readdirSync(packageDirectory)
    .filter((name) => /^(licen[cs]e|notice)/i.test(name))
    .map((name) => readFileSync(join(packageDirectory, name), 'utf8').trim());
  const licence = manifest.license ?? '';
  // Some packages publish no licence file.
  const text = texts.join('\n\n') || `${licence}\n\nhttps://www.npmjs.com/package/${manifest.name}`;
  return { name: manifest.name, licence, text };
}

/** expo-sqlite vendors SQLCipher, whose notice is a comment in the source file. */
function readSqlCipherNotice(): Notice {
  const source = readFileSync(SQLCIPHER_SOURCE_PATH, 'utf8');
  const [comment] = source.match(/Copyright \(c\) [\d-]+, ZETETIC LLC[^]+?SUCH DAMAGE\./) ?? [];
  if (!comment) throw new Error(`${SQLCIPHER_SOURCE_PATH} has no SQLCipher notice`);
  return { name: 'SQLCipher', licence: 'BSD-3-Clause', text: comment.replace(/^\*\* */gm, '') };
}

/** Joins hard-wrapped lines, so that the text reflows on a phone. */
function unwrapText(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

const exportDirectory = process.argv[2];
const bundledDirectories = exportDirectory ? listBundledPackageDirectories(exportDirectory) : [];
if (bundledDirectories.length === 0) {
  throw new Error(`Expected source maps from expo export in the directory "${exportDirectory}"`);
}

// A direct dependency can ship native code without appearing in a source map.
const packageDirectories = new Set([
  ...Object.keys(dependencies).map((name) => `node_modules/${name}/`),
  ...bundledDirectories,
]);
const noticesByName = new Map(
  [...[...packageDirectories].map(readNotice), readSqlCipherNotice()].map((notice) => [
    notice.name,
    { ...notice, text: unwrapText(notice.text) },
  ]),
);
const notices = [...noticesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
const texts = [...new Set(notices.map(({ text }) => text))];
const packages = notices.map(({ text, ...notice }) => ({
  ...notice,
  textIndex: texts.indexOf(text),
}));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
