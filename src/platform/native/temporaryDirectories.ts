import { Directory, Paths } from 'expo-file-system';

export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** iOS copies a file that another app opens to `Inbox`, and never removes it. */
export function listImportDirectories(): Directory[] {
  return [new Directory(Paths.document, 'Inbox'), new Directory(Paths.cache, 'DocumentPicker')];
}

/** Not the whole cache, which also holds the fonts and databases that libraries have open. */
export function listTemporaryDirectories(): Directory[] {
  return [
    ...listImportDirectories(),
    getExportDirectory(),
    new Directory(Paths.cache, 'ImagePicker'),
    new Directory(Paths.cache, 'ImageManipulator'),
  ];
}
