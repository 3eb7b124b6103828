export const sync = {
  title: 'Synchronisation',
  states: {
    local: 'Sur cet appareil',
    pending: 'En attente',
    synced: 'Synchronisé',
    conflict: 'Conflit',
  },
  phases: {
    offline: {
      title: 'Hors ligne',
      message:
        'Vos parcours restent disponibles. Vos modifications partiront dès le retour du réseau.',
    },
    serverFailure: {
      title: 'Connexion impossible',
      message:
        'Vos modifications sont en sécurité sur cet appareil. Lacet réessaie automatiquement.',
    },
    storageFailure: {
      title: 'Espace insuffisant',
      message:
        'Lacet n’arrive plus à enregistrer sur cet appareil. Libérez de l’espace, puis réessayez.',
    },
    firstSync: {
      title: 'Récupération…',
      message: 'Vos parcours arrivent sur cet appareil. Vous pouvez déjà ouvrir les premiers.',
    },
    uploading: {
      title: 'Envoi en cours…',
      message: 'Vos modifications seront sur vos autres appareils dans un instant.',
    },
    rejected: {
      title: 'Envoi impossible',
      message:
        'Certaines modifications n’existent que sur cet appareil. Corrigez-les, ou réessayez.',
    },
    upToDate: {
      title: 'À jour',
      message: 'Vos parcours sont sauvegardés et prêts sur tous vos appareils.',
    },
  },
  pendingSummary: '{{count}} en attente',
  banner: {
    withPendingChanges_one: '{{cause}} · {{count}} modification en attente',
    withPendingChanges_other: '{{cause}} · {{count}} modifications en attente',
    withoutPendingChanges: '{{cause}} · Vos parcours restent disponibles',
    withoutFirstSync: '{{cause}} · Des parcours peuvent manquer',
    firstSync_zero: 'Récupération de vos parcours…',
    firstSync_one: 'Récupération de vos parcours… {{count}} reçu',
    firstSync_other: 'Récupération de vos parcours… {{count}} reçus',
    rejected_one: '{{count}} parcours n’a pas pu être envoyé',
    rejected_other: '{{count}} parcours n’ont pas pu être envoyés',
  },
  notice: {
    conflictTitle: 'Copie en conflit',
    conflictMessage:
      'Ce parcours a été modifié sur deux appareils à la fois. Cette copie garde la version la plus ancienne : comparez, puis supprimez celle qui est en trop.',
    conflictWithoutOtherVersion:
      'Ce parcours a été modifié sur un appareil, et son autre version a été supprimée. Cette copie garde vos modifications.',
    openOtherVersion: 'Voir l’autre version',
    rejectedTitle: 'Enregistré sur cet appareil seulement',
  },
  rejections: {
    default:
      'Ce parcours n’a pas pu être envoyé. Vérifiez son nom et son tracé : chaque modification relance l’envoi.',
    media_invalid: 'Une de ses photos est illisible. Retirez-la pour relancer l’envoi.',
    media_not_owned: 'Une de ses photos est introuvable. Retirez-la pour relancer l’envoi.',
    media_quota_exceeded:
      'Votre espace photo est plein. Retirez ses nouvelles photos pour relancer l’envoi.',
    payload_too_large: 'Ce parcours est trop volumineux. Raccourcissez-le ou retirez des photos.',
  },
  lastSync: 'Dernière synchronisation',
  neverSynced: 'Jamais',
  syncedRouteCount: 'Parcours synchronisés',
  ratio: '{{part}} sur {{total}}',
  sections: {
    local: 'À corriger',
    pending: 'En attente d’envoi',
    conflict: 'Conflits à vérifier',
  },
  changes: {
    created: 'Nouveau parcours',
    edited: 'Parcours modifié',
    deleted: 'Suppression',
    visibility: 'Visibilité modifiée',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
    conflict: 'Modifié sur deux appareils à la fois',
  },
  syncNow: 'Synchroniser maintenant',
};
