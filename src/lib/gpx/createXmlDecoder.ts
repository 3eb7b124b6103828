import '@kayahr/text-encoding/encodings/iso-8859-15';
import '@kayahr/text-encoding/encodings/macintosh';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';

import { TextDecoder as MultiEncodingTextDecoder } from '@kayahr/text-encoding/no-encodings';

const DECLARATION_MAX_BYTES = 200;
const DECLARATION_PATTERN = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w-]+)["']/;

/** XML declares its encoding with a byte order mark or in its first line, and defaults to UTF-8. */
function readDeclaredEncoding(bytes: Uint8Array): string {
  const head = String.fromCharCode(...bytes.subarray(0, DECLARATION_MAX_BYTES));
  if (head.startsWith('\xFF\xFE')) return 'utf-16le';
  if (head.startsWith('\xFE\xFF')) return 'utf-16be';
  return DECLARATION_PATTERN.exec(head)?.[1]?.toLowerCase() ?? 'utf-8';
}

/** The runtime's own decoder is faster, but Expo's supports only UTF-8. */
export function createXmlDecoder(bytes: Uint8Array): {
  decode(input: Uint8Array, options: { stream: boolean }): string;
} {
  const encoding = readDeclaredEncoding(bytes);
  return encoding === 'utf-8' ? new TextDecoder() : new MultiEncodingTextDecoder(encoding);
}
