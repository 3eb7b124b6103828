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
    offline: 'Hors ligne. Le partage sera activé et le lien prêt au retour du réseau.',
  },
  revoking: {
    online: 'Désactivation du lien…',
    offline: 'Hors ligne. Le parcours reste partagé jusqu’au retour du réseau.',
  },
  rejected:
    'Ce parcours n’a pas pu être envoyé : ce choix reste en attente. Sa fiche vous dit pourquoi.',
  deadLink:
    'Ce lien a été désactivé, ou le parcours a été supprimé. Demandez un nouveau lien à la personne qui vous l’a envoyé.',
  sharedByLink: 'partagé avec vous',
  guest: {
    map: 'Carte du parcours',
    export: 'Exporter le fichier GPX',
    invitation: 'Avec un compte, suivez-le même sans réseau.',
    signIn: 'Se connecter',
  },
};
