export const offline = {
  title: 'Cartes hors ligne',
  badge: { ready: 'Carte hors ligne', downloading: 'Carte : {{percent}}' },
  storage: {
    label: 'Espace occupé par les cartes',
    unitOfLimit: '{{unit}} sur {{limit}}',
    free: '{{size}} libres',
    low: 'Il reste moins de {{threshold}} sur ce téléphone. Libérez de l’espace pour enregistrer vos sorties sans risque.',
    lowAfterDownload:
      'Il restera moins de {{threshold}} sur ce téléphone. Pensez à libérer de l’espace.',
  },
  sections: { unfinished: 'En cours', ready: 'Prêtes pour le terrain' },
  empty: {
    title: 'Emportez la carte,\nmême sans réseau',
    message:
      'Téléchargez la carte autour d’un parcours avant de partir : elle restera lisible en pleine montagne.',
  },
  status: {
    queued: 'En attente · environ {{size}}',
    waitingForNetwork: 'En attente du réseau',
    downloading: '{{size}} sur {{total}} · {{percent}}',
    ready: '{{size}} · {{date}}',
    progressLabel: 'Téléchargement de « {{name}} »',
  },
  failures: {
    stalled: 'Connexion perdue à {{percent}}',
    storage_full: 'Téléphone plein, arrêt à {{percent}}',
    total_size_limit: 'Limite de {{limit}} atteinte',
    pack_missing: 'Carte effacée du téléphone',
    pack_error: 'Le téléchargement a échoué',
  },
  refusals: {
    tile_count_limit:
      'Cette zone est trop grande pour une seule carte : environ {{maxSurface}} au plus. Découpez le parcours en étapes.',
    total_size_limit:
      'Vos cartes dépasseraient la limite de {{limit}}. Supprimez-en une pour faire de la place.',
    storage_full: 'Pas assez de place sur ce téléphone. Libérez de l’espace, puis réessayez.',
  },
  emptyArea: 'Aucune carte n’existe autour de « {{name}} ». Rien n’a été enregistré.',
  actions: {
    chooseRoute: 'Télécharger autour d’un parcours',
    download: 'Télécharger la carte',
    downloadLater: 'Télécharger au retour du réseau',
    cancel: 'Annuler le téléchargement',
    cancelNamed: 'Annuler le téléchargement de « {{name}} »',
    delete: 'Supprimer la carte',
    deleteNamed: 'Supprimer la carte de « {{name}} »',
    manage: 'Gérer mes cartes',
    done: 'Terminé',
  },
  deletion: {
    title: 'Supprimer cette carte ?',
    message: 'La carte de « {{name}} » ne sera plus lisible sans réseau. Le parcours est conservé.',
    deleted: 'Carte supprimée',
    cancelled: 'Téléchargement annulé',
  },
  chooser: {
    title: 'Choisir un parcours',
    search: 'Rechercher un parcours',
    noMatch: 'Aucun parcours ne porte ce nom.',
    showMore: 'Afficher plus de parcours',
    emptyTitle: 'Aucun parcours pour l’instant',
    emptyMessage: 'Tracez un itinéraire, puis téléchargez la carte qui l’entoure.',
    createRoute: 'Tracer un itinéraire',
  },
  download: {
    title: 'Télécharger autour du parcours',
    message:
      'La carte de « {{name}} » et de ses alentours, sur {{buffer}}, restera lisible sans réseau.',
  },
  area: {
    overlines: {
      queued: 'Téléchargement à venir',
      downloading: 'Téléchargement en cours',
      failed: 'Téléchargement interrompu',
      ready: 'Prête pour le terrain',
    },
    ready: 'Téléchargée le {{date}}. La zone encadrée reste lisible sans réseau.',
    keepOpen:
      'Vous pouvez quitter cet écran : le téléchargement continue tant que Lacet reste ouvert.',
  },
  stats: {
    size: 'Taille',
    estimatedSize: 'Taille estimée',
    surface: 'Surface',
    freeSpace: 'Espace libre',
  },
  missing: {
    title: 'Carte introuvable',
    message: 'Cette carte n’est plus sur ce téléphone.',
  },
};
