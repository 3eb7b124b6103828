export const terrain = {
  loading: 'Chargement du relief…',
  overview: 'Voir tout le parcours',
  play: 'Survoler le parcours',
  pause: 'Mettre le survol en pause',
  slider: 'Position sur le parcours',
  backToRoute: 'Revenir au parcours',
  notices: {
    offline: {
      title: 'La 3D nécessite une connexion',
      message:
        'Le relief s’affichera dès le retour du réseau. Le tracé et son profil restent consultables.',
    },
    failed: {
      title: 'Le relief ne s’affiche pas',
      message: 'La vue 3D n’a pas pu se charger. Vérifiez votre réseau, puis réessayez.',
    },
    unsupported: {
      title: 'La 3D n’est pas disponible',
      message: 'Cette version de Lacet ne propose pas la vue en relief.',
    },
  },
};
