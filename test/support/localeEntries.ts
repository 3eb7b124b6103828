export interface LocaleEntry {
  namespace: string;
  /** Dotted path within the namespace. */
  key: string;
  text: string;
}

interface LocaleTree {
  [key: string]: string | LocaleTree;
}

function flattenTree(tree: LocaleTree, keyPrefix = ''): { key: string; text: string }[] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: keyPrefix + name, text: value }]
      : flattenTree(value, `${keyPrefix}${name}.`),
  );
}

export function listLocaleEntries(locale: Record<string, LocaleTree>): LocaleEntry[] {
  return Object.entries(locale).flatMap(([namespace, tree]) =>
    flattenTree(tree).map((entry) => ({ namespace, ...entry })),
  );
}
