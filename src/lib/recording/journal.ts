import type { Guidance } from '@/lib/guidance/guidance';
import type { LocationFix } from '@/platform/location';

import type { RecordedPoint } from './sampling';

export interface JournalEntry {
  /** The points recorded since the previous entry. */
  points: RecordedPoint[];
  guidance: Guidance;
  lastFix: LocationFix | null;
}

/**
 * The journal is a JSON text sequence (RFC 7464). An entry starts with a record separator and ends
 * with a line feed, so one that was cut short by a kill is detected and harms no later entry.
 */
const RECORD_SEPARATOR = '\u001E';
const LINE_FEED = '\n';

export function serializeJournalEntry(entry: JournalEntry): string {
  return RECORD_SEPARATOR + JSON.stringify(entry) + LINE_FEED;
}

export function parseJournal(text: string): JournalEntry[] {
  return text
    .split(RECORD_SEPARATOR)
    .filter((entryText) => entryText.endsWith(LINE_FEED))
    .map((entryText) => JSON.parse(entryText) as JournalEntry);
}
