import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/platform/device';

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, text, mimeType, uti }) {
    // The receiving app can read the file after the sheet closes, so it stays until the next share.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, fileName);
    file.write(text);
    await Sharing.shareAsync(file.uri, { mimeType, UTI: uti });
  },
};
