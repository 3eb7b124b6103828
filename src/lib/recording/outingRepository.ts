import { INITIAL_GUIDANCE } from '@/lib/guidance/guidance';
import { createRouteIndex } from '@/lib/guidance/routeIndex';
import type { UserStorage } from '@/lib/storage/userStorage';

import { type JournalEntry, parseJournal, serializeJournalEntry } from './journal';
import type { FollowedRoute, Outing } from './outing';
import { appendPoint, EMPTY_TRACK } from './recordedTrack';
import type { Recording } from './recording';

const RECORDING_KEY = 'recording';
const DIRECTORY_PATH = 'recording';
const ROUTE_PATH = `${DIRECTORY_PATH}/route.json`;
const JOURNAL_PATH = `${DIRECTORY_PATH}/journal.jsonl`;

/** Stores one outing. Its record is written last and removed first, so it never lacks its files. */
export function createOutingRepository({ records, files }: Pick<UserStorage, 'records' | 'files'>) {
  const writeRecording = (recording: Recording) => records.write(RECORDING_KEY, recording);

  return {
    writeRecording,

    appendEntry: (entry: JournalEntry) =>
      files.appendText(JOURNAL_PATH, serializeJournalEntry(entry)),

    async createOuting(recording: Recording, route: FollowedRoute | null): Promise<Outing> {
      await files.remove(DIRECTORY_PATH);
      if (route) await files.writeText(ROUTE_PATH, JSON.stringify(route));
      await writeRecording(recording);
      return buildOuting(recording, route, []);
    },

    async readOuting(): Promise<Outing | null> {
      const recording = await records.read<Recording>(RECORDING_KEY);
      if (!recording) return null;
      const routeJson = await files.readText(ROUTE_PATH);
      const route = routeJson === null ? null : (JSON.parse(routeJson) as FollowedRoute);
      return buildOuting(
        recording,
        route,
        parseJournal((await files.readText(JOURNAL_PATH)) ?? ''),
      );
    },

    async removeOuting(): Promise<void> {
      await records.remove(RECORDING_KEY);
      await files.remove(DIRECTORY_PATH);
    },
  };
}

export type OutingRepository = ReturnType<typeof createOutingRepository>;

function buildOuting(
  recording: Recording,
  route: FollowedRoute | null,
  entries: readonly JournalEntry[],
): Outing {
  const lastEntry = entries.at(-1);
  return {
    recording,
    route: route && { ...route, index: createRouteIndex(route.points) },
    track: entries.flatMap((entry) => entry.points).reduce(appendPoint, EMPTY_TRACK),
    guidance: lastEntry?.guidance ?? INITIAL_GUIDANCE,
    lastFix: lastEntry?.lastFix ?? null,
  };
}
