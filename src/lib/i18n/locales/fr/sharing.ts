export const sharing = {
  audience: {
    private: 'Personne d’autre. Le lien est désactivé.',
    link: 'Toute personne qui reçoit le lien.',
    public: 'Visible dans la Communauté.',
  },
  sendLink: 'Envoyer le lien',
  message: '« {{name}} » sur Lacet : {{url}}',
  publishing: {
    online: 'Préparation du lien…',
    offline: 'Pas de connexion. Ce choix s’appliquera, et le lien sera prêt, au retour du réseau.',
  },
  revoking: {
    online: 'Désactivation du lien…',
    offline: 'Pas de connexion. Le parcours reste partagé jusqu’au retour du réseau.',
  },
  rejected:
    'Ce choix n’est pas appliqué, car le parcours n’a pas pu être envoyé. Sa fiche vous dit pourquoi.',
};
