export const photos = {
  add: 'Ajouter des photos',
  adding: 'Ajout des photos…',
  limitReached: 'Limite de photos atteinte',
  fromLibrary: 'Choisir dans la galerie',
  fromCamera: 'Prendre une photo',
  cameraDenied: 'Lacet n’a pas accès à l’appareil photo.',
  addFailed:
    'Une photo n’a pas pu être ajoutée. Vérifiez l’espace libre, ou choisissez-en une autre.',
  position: 'Photo {{position}} sur {{total}}',
  unavailable: 'Photo indisponible',
  viewer: 'Photos',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  remove: 'Retirer la photo',
  removeTitle: 'Retirer cette photo ?',
  removeMessage: 'Elle disparaîtra de ce parcours sur tous vos appareils.',
  removeConfirm: 'Retirer',
};
