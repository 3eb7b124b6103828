import { buildFixSequence } from '@test/builders/fixBuilders';
import { buildOuting } from '@test/builders/outingBuilders';

import { type JournalEntry, parseJournal, serializeJournalEntry } from '../journal';

function buildEntry(startMs: number): JournalEntry {
  const { track, guidance, lastFix } = buildOuting(buildFixSequence({ startMs, durationS: 3 }));
  return { points: track.tail, guidance, lastFix };
}

it('reads back its entries in order', () => {
  const entries = [buildEntry(0), buildEntry(30_000)];

  expect(parseJournal(entries.map(serializeJournalEntry).join(''))).toEqual(entries);
});

it('loses only the truncated entry, wherever the write was cut', () => {
  const firstEntry = buildEntry(0);
  const lastEntry = buildEntry(60_000);
  const interruptedText = serializeJournalEntry(buildEntry(30_000)).trimEnd();

  for (let length = 0; length < interruptedText.length; length++) {
    const text =
      serializeJournalEntry(firstEntry) +
      interruptedText.slice(0, length) +
      serializeJournalEntry(lastEntry);

    expect(parseJournal(text)).toEqual([firstEntry, lastEntry]);
  }
});

it('skips the zero bytes that a power loss can leave', () => {
  const entry = buildEntry(0);

  expect(parseJournal(`${serializeJournalEntry(entry)}\0\0\0\0"}\n`)).toEqual([entry]);
});
