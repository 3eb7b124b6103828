export const gpx = {
  title: 'Importer un fichier',
  signInFirst: 'Connectez-vous pour importer votre fichier.',
  defaultName: 'Parcours importé',
  kind: {
    label: 'Ce fichier contient des horaires. Est-ce l’une de vos sorties ?',
    planned: 'Itinéraire à suivre',
    recorded: 'Ma sortie',
  },
  save: 'Ajouter à mes parcours',
  saved: 'Parcours importé',
  chooseAnother: 'Choisir un autre fichier',
  omittedTracks_one: 'Seule la première trace est importée. Le fichier en contient une autre.',
  omittedTracks_other:
    'Seule la première trace est importée. Le fichier en contient {{count}} autres.',
  invalidPoints_one: 'Un point sans coordonnées a été ignoré.',
  invalidPoints_other: '{{count}} points sans coordonnées ont été ignorés.',
  simplified: 'Ce tracé très détaillé a été ramené à {{pointCount}} points, sans être raccourci.',
  errors: {
    invalid: {
      title: 'Ce fichier GPX n’est pas valide',
      message: 'Il est incomplet ou dans un autre format. Exportez-le de nouveau en GPX.',
    },
    noTrack: {
      title: 'Aucun tracé dans ce fichier',
      message: 'Il faut au moins deux points pour former un parcours.',
    },
    waypointsOnly: {
      title: 'Ce fichier ne contient que des repères',
      message: 'Aucun tracé ne les relie. Choisissez un fichier avec une trace ou un itinéraire.',
    },
    tooLarge: {
      title: 'Fichier trop volumineux',
      message: 'Lacet importe les fichiers GPX jusqu’à 5 Mo.',
    },
    unreadable: {
      title: 'Impossible d’ouvrir ce fichier',
      message: 'Enregistrez-le sur votre téléphone, puis choisissez-le de nouveau.',
    },
  },
};
