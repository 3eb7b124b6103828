export const profile = {
  title: 'Profil',
  unnamed: 'Ajoutez votre nom',
  version: 'Lacet {{version}}',
  totals: { activities_one: 'Sortie', activities_other: 'Sorties', climb: 'Dénivelé +' },
  form: {
    editTitle: 'Modifier mon profil',
    requiredTitle: 'Sous quel nom partager ?',
    subtitle: 'Votre nom et votre photo accompagnent les parcours que vous partagez.',
    name: 'Prénom ou pseudo',
    nameMissing: 'Indiquez un prénom ou un pseudo.',
    addPhoto: 'Ajouter une photo',
    changePhoto: 'Changer de photo',
    removePhoto: 'Retirer la photo',
  },
  preferences: 'Préférences',
  units: {
    title: 'Unités',
    subtitle: 'Ce choix vaut pour tous vos appareils.',
    metric: 'Kilomètres, mètres',
    imperial: 'Miles, pieds',
  },
  language: 'Langue',
  appearance: {
    title: 'Apparence',
    system: 'Automatique',
    systemDescription: 'Suit le réglage du téléphone.',
    light: 'Claire',
    dark: 'Sombre',
  },
  myData: 'Mes données',
  sync: 'Synchronisation',
  storage: {
    title: 'Stockage',
    used: 'Utilisés par Lacet',
    free: 'Libres sur ce téléphone',
    maps: 'Cartes hors ligne',
    routes: 'Parcours et photos',
    freeUp: 'Libérer de l’espace',
    clearCache: 'Effacer les images temporaires',
    clearCacheDescription: 'Les aperçus et les photos consultés reviendront avec le réseau.',
    cacheCleared: 'Images temporaires effacées',
    removeMaps: 'Supprimer toutes les cartes',
    removeMapsTitle: 'Supprimer toutes les cartes ?',
    removeMapsMessage:
      'Vous libérez {{size}} et gardez vos parcours. Pensez à retélécharger la carte avant de partir sans réseau.',
    mapsRemoved: 'Cartes supprimées',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Vous déconnecter ?',
    message: 'Vous retrouverez vos parcours à votre prochaine connexion.',
    unsynced_one:
      '{{count}} parcours n’est pas encore synchronisé. Il reste sur ce téléphone jusqu’à votre prochaine connexion.',
    unsynced_other:
      '{{count}} parcours ne sont pas encore synchronisés. Ils restent sur ce téléphone jusqu’à votre prochaine connexion.',
    recording:
      'Une sortie est en cours. Son suivi s’arrête, et vous la retrouverez sur ce téléphone en vous reconnectant.',
  },
  deletion: {
    action: 'Supprimer mon compte et mes données',
    title: 'Supprimer mon compte',
    warning: 'C’est définitif. Exportez d’abord en GPX les parcours que vous voulez garder.',
    offline: 'La suppression nécessite une connexion.',
    immediately: 'Tout de suite',
    devices: 'Tous vos appareils sont déconnectés.',
    sharing: 'Vos parcours quittent la Communauté et vos liens ne fonctionnent plus.',
    phones:
      'Vos parcours, photos et cartes sont effacés de ce téléphone, et des autres dès qu’ils rouvrent Lacet avec du réseau.',
    within30Days: 'Sous 30 jours',
    servers:
      'Vos parcours, vos photos, vos fichiers, votre nom et votre adresse sont effacés de nos serveurs.',
    copies:
      'Les copies que d’autres ont faites de vos parcours leur restent, sans vos photos. Vous pourrez recréer un compte, vide, avec la même adresse.',
    confirmTitle: 'Tout supprimer ?',
    confirmMessage: 'Votre compte, vos parcours et vos photos ne pourront pas être récupérés.',
    confirm: 'Supprimer définitivement',
  },
};
