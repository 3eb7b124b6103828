import type { Guidance } from '@/lib/guidance/guidance';
import type { LocationFix } from '@/platform/location';

import type { RecordedPoint } from './sampling';

export interface JournalEntry {
  /** The points recorded since the previous entry. */
  points: RecordedPoint[];
  guidance: Guidance;
  lastFix: LocationFix | null;
}

/** The leading line feed ends any entry that a kill cut short, so that it harms no later one. */
export function serializeJournalEntry(entry: JournalEntry): string {
  return `\n${JSON.stringify(entry)}\n`;
}

/** Skips the lines that a kill or a power loss left incomplete. */
export function parseJournal(text: string): JournalEntry[] {
  return text
    .split('\n')
    .filter((line) => line !== '')
    .flatMap((line) => {
      try {
        return [JSON.parse(line) as JournalEntry];
      } catch (error) {
        if (error instanceof SyntaxError) return [];
        throw error;
      }
    });
}
