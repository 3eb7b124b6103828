import { millisecondsInDay } from 'date-fns/constants';

import type { ApiClient } from '@/lib/api/client';
import type { Schema } from '@/lib/api/schema';
import { reportError } from '@/lib/errors/reportError';
import type { RouteLibrary } from '@/lib/routes/routeLibrary';
import type { UserStorage } from '@/lib/storage/userStorage';
import type { Platform } from '@/platform/platform';

const RECORD_KEY_PREFIX = 'media/';
const LOCAL_KEY_PREFIX = 'local-';
/** Below the 30 days after which the server purges an upload that no route names. */
const UPLOAD_REUSE_PERIOD_MS = 7 * millisecondsInDay;
/** An unsaved activity can hold a key that no route names yet. */
const UNATTACHED_RETENTION_MS = 90 * millisecondsInDay;

const FILE_FORMATS = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg' },
  gpx: { extension: 'gpx', mimeType: 'application/gpx+xml' },
};

interface LocalMedia {
  localKey: string;
  mimeType: string;
  importedAtMs: number;
  upload: { key: string; uploadedAtMs: number } | null;
}

interface MediaLibraryDependencies {
  api: Pick<ApiClient, 'http'>;
  platform: Pick<Platform, 'uploader'>;
  storage: UserStorage;
  routes: Pick<RouteLibrary, 'store'>;
  createId: () => string;
  getNowMs?: () => number;
}

export type MediaLibrary = ReturnType<typeof createMediaLibrary>;

export const isLocalMediaKey = (key: string) => key.startsWith(LOCAL_KEY_PREFIX);
const buildFilePath = (localKey: string) => `media/${localKey}`;

/** Photos and GPX originals added on this device. They stay readable offline after their upload. */
export function createMediaLibrary(dependencies: MediaLibraryDependencies) {
  const { api, platform, routes, createId, getNowMs = () => Date.now() } = dependencies;
  const { records, files } = dependencies.storage;
  /** Indexed by local key and, once uploaded, by server key too. */
  const mediaByKey = new Map<string, LocalMedia>();

  const listKeys = ({ localKey, upload }: LocalMedia) =>
    upload ? [localKey, upload.key] : [localKey];

  function indexMedia(media: LocalMedia): void {
    for (const key of listKeys(media)) mediaByKey.set(key, media);
  }

  async function saveMedia(media: LocalMedia): Promise<void> {
    await records.write(RECORD_KEY_PREFIX + media.localKey, media);
    indexMedia(media);
  }

  async function removeUnattachedMedia(isRemovable: (media: LocalMedia) => boolean): Promise<void> {
    const routeRecords = Array.from(routes.store.getState().recordsById.values());
    const attachedKeys = new Set(
      routeRecords.flatMap((route) => [route.fileKey, ...route.photoKeys]),
    );
    for (const media of new Set(mediaByKey.values())) {
      const keys = listKeys(media);
      if (!isRemovable(media) || keys.some((key) => attachedKeys.has(key))) continue;
      await records.remove(RECORD_KEY_PREFIX + media.localKey);
      for (const key of keys) mediaByKey.delete(key);
      await files.remove(buildFilePath(media.localKey));
    }
  }

  async function postMedia(
    { localKey, mimeType }: LocalMedia,
    signal?: AbortSignal,
  ): Promise<string> {
    const uri = await files.getUri(buildFilePath(localKey));
    const body = await platform.uploader.createFormData({ uri, fileName: localKey, mimeType });
    const { data } = await api.http.postForm<Schema<'MediaUpload'>>(
      '/media',
      body,
      signal && { signal },
    );
    return data.key;
  }

  return {
    async load(): Promise<void> {
      (await records.readAll<LocalMedia>(RECORD_KEY_PREFIX)).forEach(indexMedia);
    },

    start() {
      removeUnattachedMedia(
        (media) =>
          media.upload !== null || getNowMs() - media.importedAtMs > UNATTACHED_RETENTION_MS,
      ).catch(reportError);
      return () => undefined;
    },

    /** Copies the file and returns a local key, valid in `photoKeys` or as `fileKey`. */
    async importFile(sourceUri: string, format: keyof typeof FILE_FORMATS): Promise<string> {
      const { extension, mimeType } = FILE_FORMATS[format];
      const localKey = `${LOCAL_KEY_PREFIX}${createId()}.${extension}`;
      await files.importFile(sourceUri, buildFilePath(localKey));
      await saveMedia({ localKey, mimeType, importedAtMs: getNowMs(), upload: null });
      return localKey;
    },

    /** Keeps the files that a route names. */
    discardFiles(localKeys: readonly string[]): Promise<void> {
      return removeUnattachedMedia(({ localKey }) => localKeys.includes(localKey));
    },

    hasLocalFile: (key: string) => mediaByKey.has(key),

    async getLocalUri(key: string): Promise<string | null> {
      const media = mediaByKey.get(key);
      return media ? files.getUri(buildFilePath(media.localKey)) : null;
    },

    /** Returns the server key for `key`, uploading if needed, or null for a discarded local file. */
    async uploadFile(key: string, signal?: AbortSignal): Promise<string | null> {
      if (!isLocalMediaKey(key)) return key;
      const media = mediaByKey.get(key);
      if (!media) return null;
      if (media.upload && getNowMs() - media.upload.uploadedAtMs < UPLOAD_REUSE_PERIOD_MS) {
        return media.upload.key;
      }
      const upload = { key: await postMedia(media, signal), uploadedAtMs: getNowMs() };
      await saveMedia({ ...media, upload });
      return upload.key;
    },
  };
}
