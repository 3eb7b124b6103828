import type { photos as french } from '../fr/photos';

export const photos: typeof french = {
  add: 'Add photos',
  adding: 'Adding photos…',
  limitReached: 'Photo limit reached',
  fromLibrary: 'Choose from library',
  fromCamera: 'Take a photo',
  cameraDenied: 'Lacet has no access to the camera.',
  addFailed: 'A photo could not be added. Check your free space, or choose another one.',
  position: 'Photo {{position}} of {{total}}',
  unavailable: 'Photo unavailable',
  viewer: 'Photos',
  previous: 'Previous photo',
  next: 'Next photo',
  remove: 'Remove photo',
  removeTitle: 'Remove this photo?',
  removeMessage: 'It will no longer appear on this route, on any of your devices.',
  removeConfirm: 'Remove',
};
