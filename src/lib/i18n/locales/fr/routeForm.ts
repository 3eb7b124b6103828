export const routeForm = {
  name: 'Nom',
  namePlaceholder: 'Tour du lac, montée au refuge…',
  nameRequired: 'Donnez un nom à ce parcours.',
  nameTooLong: 'Le nom ne peut pas dépasser {{limit}} caractères.',
  sport: 'Sport',
  description: 'Description',
  descriptionPlaceholder: 'Parking, points d’eau, passages délicats…',
  descriptionTooLong: 'La description ne peut pas dépasser {{limit}} caractères.',
  visibility: 'Visibilité',
  visibilityHints: {
    planned: {
      private: 'Personne d’autre ne voit cet itinéraire.',
      link: 'Toute personne qui reçoit le lien voit cet itinéraire.',
      public: 'Cet itinéraire apparaît dans la Communauté.',
    },
    recorded: {
      private: 'Personne d’autre ne voit cette sortie.',
      link: 'Toute personne qui reçoit le lien voit cette sortie.',
      public: 'Cette sortie apparaît dans la Communauté.',
    },
  },
  privacyTrim: {
    label: 'Masquer le départ et l’arrivée',
    enabled: 'Votre domicile reste confidentiel.',
    disabled: 'Utile si vous partez de chez vous.',
    tooShort:
      'Ce tracé est trop court : une fois son départ et son arrivée masqués, les autres risquent de ne rien en voir.',
  },
  saveFailed: 'L’enregistrement a échoué. Libérez de l’espace sur le téléphone, puis réessayez.',
};
