export const summary = {
  finished: 'Sortie terminée',
  edit: 'Modifier le nom et la description',
  editTitle: 'Votre sortie',
  activeDuration: 'Durée, hors pauses',
  save: 'Enregistrer la sortie',
  saved: 'Sortie enregistrée',
  discarded: 'Sortie supprimée',
  discardTitle: 'Supprimer cette sortie ?',
  discardBody: 'Sa trace sera définitivement perdue.',
  splits: {
    title: 'Temps intermédiaires',
    rowLabel: 'Jusqu’à {{distance}} : {{pace}}, montée {{climb}}, descente {{descent}}',
  },
  tooShort: {
    title: 'Aucune trace à enregistrer',
    body: 'Le GPS n’a pas relevé assez de positions précises. Reprenez à ciel ouvert, ou supprimez cette sortie.',
    resume: 'Reprendre la sortie',
  },
};
