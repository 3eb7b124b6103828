import { Image } from 'expo-image';

import type { UserService } from '@/lib/services/types';

/** expo-image keeps downloaded photos outside the user's storage. */
export const imageCache = {
  load: () => Promise.resolve(),
  async erase() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
} satisfies UserService;
