export const places = {
  title: 'Recherche',
  label: 'Rechercher un lieu',
  placeholder: 'Lieu, sommet, refuge',
  shortPlaceholder: 'Rechercher',
  clear: 'Effacer le texte',
  credit: '© les contributeurs d’OpenStreetMap',
  failed: 'Recherche impossible',
  idle: {
    title: 'Où allez-vous ?',
    message: 'Cherchez une commune, un sommet, un col, un refuge ou un lac.',
  },
  empty: {
    title: 'Aucun lieu trouvé',
    message: 'Vérifiez l’orthographe, ou essayez une commune voisine.',
  },
  offline: {
    title: 'La recherche nécessite une connexion',
    message: 'Vous pouvez toujours déplacer la carte.',
  },
  kinds: {
    town: 'Ville',
    village: 'Village',
    hamlet: 'Hameau',
    locality: 'Lieu-dit',
    summit: 'Sommet',
    col: 'Col',
    refuge: 'Refuge',
    lake: 'Lac',
  },
};
