import type { GpxSource } from './readGpxFile';

export type ImportParams = { uri?: string; fileName?: string };

// expo-router percent-decodes a parameter more than once, which corrupts a URI that holds its own
// escapes. These two functions write a special character as its code between tildes instead.
function encodeParam(value: string): string {
  return value.replace(/\W/g, (character) => `~${character.charCodeAt(0)}~`);
}

function decodeParam(value: string): string {
  return value.replace(/~(\d+)~/g, (_match, code) => String.fromCharCode(Number(code)));
}

export function buildImportPath({ uri, fileName = '' }: GpxSource): string {
  return `/import?uri=${encodeParam(uri)}&fileName=${encodeParam(fileName)}`;
}

export function parseImportParams({ uri = '', fileName = '' }: ImportParams): GpxSource {
  return { uri: decodeParam(uri), fileName: decodeParam(fileName) };
}
