export const routes = {
  title: 'Mes parcours',
  newRoute: 'Nouvel itinéraire',
  importFile: 'Importer un fichier GPX',
  search: {
    label: 'Rechercher un parcours',
    placeholder: 'Nom du parcours',
    close: 'Fermer la recherche',
  },
  kindFilter: {
    label: 'Type de parcours',
    all: 'Tout',
    planned: 'Itinéraires',
    recorded: 'Sorties',
  },
  empty: {
    title: 'Créez ou importez votre premier itinéraire',
    message:
      'Tracez-le sur la carte topographique, puis emportez-le là où le réseau ne passe plus.',
  },
  noMatch: {
    title: 'Aucun parcours trouvé',
    message: 'Essayez un autre nom ou retirez un filtre.',
    reset: 'Tout afficher',
  },
  recordedOn: 'Sortie du {{date}}',
  loop: 'Boucle',
  detail: {
    follow: 'Suivre cet itinéraire',
    followAgain: 'Refaire cette sortie',
    download: 'Télécharger',
    export: 'Exporter',
    copied: 'Copie d’un autre parcours',
    terrain: 'Voir en 3D',
    terrainShort: '3D',
    editDetails: 'Modifier le nom et les détails',
    editDetailsTitle: 'Nom et détails',
    downloadInvite: 'Avant de partir, téléchargez la carte pour la lire sans réseau.',
    missingElevations: 'Le dénivelé de ce parcours n’est pas encore connu.',
    fillElevations: 'Calculer',
    fillingElevations: 'Calcul…',
    noElevationData: 'Nous n’avons pas les altitudes de ce secteur.',
    deleted: 'Parcours supprimé',
  },
  deleteDialog: {
    action: 'Supprimer le parcours',
    title: 'Supprimer ce parcours ?',
    message: '« {{name}} » et ses photos disparaîtront de tous vos appareils.',
  },
  unavailable: {
    title: 'Parcours indisponible',
    message: 'Il a été supprimé, peut-être depuis un autre appareil.',
  },
};
