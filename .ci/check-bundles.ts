// Fails if a built bundle holds anything from dev/, or the build of three.js that throws on a phone.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

const BUILT = ['core/dist', 'reader/dist', 'backend/dist', 'mobile/dist/web', 'mobile/dist/phones'];
const SOURCE = ['core/src', 'reader/src', 'backend/src', 'mobile/src'];
/** Shorter or one-word strings also turn up in libraries. */
const TELLING = /^(?=.{14})[ -~]*\w \w[ -~]*$|^\/?dev\/|^\+\d{8}/;

function filesIn(folder: string, name: RegExp): string[] {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => name.test(file) && !/node_modules|\.test\./.test(file))
    .map((file) => join(folder, file));
  if (files.length === 0) throw new Error(`${folder} holds nothing to check.`);
  return files;
}

/** Strings outlive minifying and compiling to bytecode, so they show where code went. */
function stringsIn(file: string): string[] {
  const strings: string[] = [];
  const visit = (node: ts.Node): void => {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) strings.push(node.text);
    ts.forEachChild(node, visit);
  };
  visit(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest));
  return strings;
}

const shipped = SOURCE.flatMap((folder) => filesIn(folder, /\.tsx?$/))
  .map((file) => readFileSync(file, 'utf8'))
  .join();
const devOnly = filesIn('dev', /\.ts$/)
  .flatMap(stringsIn)
  .filter((text) => TELLING.test(text) && !shipped.includes(text));
const banned = [...new Set([...devOnly, 'dev/sms', '../dev/', '@billetwise/dev', 'THREE_CJS_DEPRECATED'])];

const bundles = BUILT.flatMap((folder) => filesIn(folder, /\.(js|hbc)$/));
for (const bundle of bundles) {
  const bytes = readFileSync(bundle);
  for (const text of banned.filter((mark) => bytes.includes(mark))) {
    console.error(`${bundle} holds "${text}".`);
    process.exitCode = 1;
  }
}
console.log(`Checked ${bundles.length} built files for ${banned.length} strings that must not ship.`);
