import type { GpxSource } from './readGpxFile';

export type ImportParams = { uri?: string; fileName?: string };

// expo-router percent-decodes a parameter more than once, which corrupts a URI that holds its own
// escapes. These two functions use `~` as the escape character instead.
function encodeParam(value: string): string {
  return encodeURIComponent(value).replaceAll('~', '%7E').replaceAll('%', '~');
}

function decodeParam(value: string): string {
  return decodeURIComponent(value.replaceAll('~', '%'));
}

export function buildImportPath({ uri, fileName = '' }: GpxSource): string {
  return `/import?uri=${encodeParam(uri)}&fileName=${encodeParam(fileName)}`;
}

export function parseImportParams({ uri = '', fileName = '' }: ImportParams): GpxSource {
  return { uri: decodeParam(uri), fileName: decodeParam(fileName) };
}
