import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

import { listLocaleEntries, type LocaleEntry } from '@test/support/localeEntries';

import { fr } from '../locales/fr';

const SOURCE_DIRECTORY = join(__dirname, '../../..');

interface SourceStrings {
  literals: Set<string>;
  /** One per template such as `sports.${sport}`, and per subtree read with `returnObjects`. */
  keyPatterns: RegExp[];
}

function collectStrings(path: string): SourceStrings {
  const sourceFile = ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest);
  const strings: SourceStrings = { literals: new Set(), keyPatterns: [] };

  function visitNode(node: ts.Node) {
    if (ts.isStringLiteralLike(node)) strings.literals.add(node.text);
    if (ts.isTemplateExpression(node)) {
      const template = [
        node.head.text,
        ...node.templateSpans.map((span) => span.literal.text),
      ].join('*');
      if (/^[\w.:*]*\w[\w.:*]*$/.test(template)) {
        strings.keyPatterns.push(
          new RegExp(`^${template.replaceAll('.', '\\.').replaceAll('*', '[^:]+')}$`),
        );
      }
    }
    if (ts.isCallExpression(node)) {
      const [key, options] = node.arguments;
      if (
        key &&
        ts.isStringLiteral(key) &&
        options?.getText(sourceFile).includes('returnObjects')
      ) {
        strings.keyPatterns.push(new RegExp(`^${key.text}\\.`));
      }
    }
    node.forEachChild(visitNode);
  }

  visitNode(sourceFile);
  return strings;
}

function isKeyUsedIn({ literals, keyPatterns }: SourceStrings, entry: LocaleEntry): boolean {
  const hasString = (text: string) =>
    literals.has(text) || keyPatterns.some((pattern) => pattern.test(text));
  const key = entry.key.replace(/_(zero|one|many|other)$/, '');
  const isNamespaceInScope = entry.namespace === 'common' || literals.has(entry.namespace);

  return hasString(`${entry.namespace}:${key}`) || (isNamespaceInScope && hasString(key));
}

// The compiler rejects a missing key, and checks the `errors` namespace against the API's codes.
it('uses every locale key', () => {
  const sources = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/__tests__|locales/.test(path))
    .map((path) => collectStrings(join(SOURCE_DIRECTORY, path)));

  const unusedKeys = listLocaleEntries(fr)
    .filter((entry) => entry.namespace !== 'errors')
    .filter((entry) => !sources.some((source) => isKeyUsedIn(source, entry)))
    .map(({ namespace, key }) => `${namespace}:${key}`);

  expect(unusedKeys).toEqual([]);
});
