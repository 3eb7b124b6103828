export const planner = {
  close: 'Quitter le tracé',
  locate: 'Ma position',
  followTrails: 'Suivre les sentiers',
  undo: 'Annuler',
  redo: 'Rétablir',
  addPlace: 'Ajouter au tracé',
  trailCredit: '© OpenStreetMap',
  hint: {
    start: { title: 'Placez votre départ', message: 'Touchez la carte ou cherchez un lieu.' },
    next: {
      title: 'Ajoutez le point suivant',
      message: 'Un itinéraire compte au moins 2 points.',
    },
  },
  sport: {
    button: 'Sport : {{sport}}',
    title: 'Sport',
    subtitle: 'La durée estimée et les chemins des prochains tronçons en dépendent.',
    hike: 'Par les sentiers, au pas du marcheur.',
    trail: 'Par les sentiers, en courant.',
    bike: 'Routes et pistes, sans escaliers.',
    other: 'Comme en randonnée.',
  },
  actions: {
    list_one: '{{count}} point',
    list_other: '{{count}} points',
    closeLoop: 'Boucler',
    outAndBack: 'Aller-retour',
    reverse: 'Inverser',
  },
  waypoint: {
    start: 'Départ',
    via: 'Point {{number}}',
    finish: 'Arrivée',
    backAtStart: 'retour au départ',
    delete: 'Supprimer le point {{number}}',
    insertAfter: 'Insérer un point après le point {{number}}',
  },
  list: {
    title: 'Points de passage',
    hint: 'Faites glisser pour changer l’ordre.',
    moveUp: 'Monter dans la liste',
    moveDown: 'Descendre dans la liste',
    clear: 'Tout effacer',
  },
  straightLeg: {
    retryable_one: '{{count}} tronçon n’a pas pu suivre les sentiers.',
    retryable_other: '{{count}} tronçons n’ont pas pu suivre les sentiers.',
    offline: 'Hors ligne : les nouveaux tronçons restent en ligne droite.',
    network_error: 'Connexion impossible : ce tronçon reste en ligne droite.',
    snap_no_way_nearby:
      'Aucun sentier près d’un des deux points : ce tronçon reste en ligne droite.',
    snap_no_connection:
      'Aucun sentier ne relie ces deux points : ce tronçon reste en ligne droite.',
    snap_leg_too_long:
      'Ce tronçon est trop long pour suivre les sentiers. Ajoutez un point intermédiaire.',
    unavailable:
      'Impossible de suivre les sentiers pour l’instant : ce tronçon reste en ligne droite.',
  },
  alpineWarning:
    'Passage alpin (T4 ou plus) entre les points {{ranges}} : terrain exposé, expérience requise.',
  alpineRange: '{{from}} et {{to}}',
  tooManyPoints: 'Ce tracé dépasse {{limit}} points GPS. Raccourcissez-le pour l’enregistrer.',
  save: {
    route: 'Enregistrer l’itinéraire',
    copy: 'Enregistrer une copie',
    copyNotice: 'Vous créez un nouvel itinéraire. Le parcours d’origine ne change pas.',
    done: 'Itinéraire enregistré',
  },
  draft: {
    restored: 'Brouillon retrouvé',
    failed: 'Le brouillon n’a pas pu être conservé. Libérez de l’espace sur le téléphone.',
    untitled: 'Un itinéraire n’est pas encore enregistré.',
    named: 'Brouillon non enregistré : {{name}}',
    resume: 'Reprendre',
  },
};
