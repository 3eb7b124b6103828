import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/platform/device';

import { getExportDirectory } from './temporaryDirectories';

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, text, mimeType, uti }) {
    // The receiving app can read the file after the sheet closes, so it stays until the next share.
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, fileName);
    file.write(text);
    await Sharing.shareAsync(file.uri, { mimeType, UTI: uti });
  },
};
