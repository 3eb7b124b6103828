export const auth = {
  tagline: 'Tracez. Partez. Même sans réseau.',
  email: {
    label: 'Votre adresse e-mail',
    invalid: 'Saisissez une adresse complète, comme camille@exemple.fr.',
    submit: 'Recevoir un code',
  },
  providers: { apple: 'Apple', google: 'Google' },
  continueWith: 'Continuer avec {{provider}}',
  passwordless: 'Sans mot de passe.',
  signOutReasons: {
    expired: 'Votre connexion a expiré. Reconnectez-vous : vos parcours vous attendent.',
    accountDeleted: 'Votre compte a été supprimé.',
  },
  code: {
    title: 'Saisissez votre code',
    sentTo: 'Nous l’avons envoyé à <email/>.\nIl est valable 10 minutes.',
    label: 'Code à 6 chiffres',
    submit: 'Se connecter',
    resend: 'Renvoyer le code',
    resendIn: 'Renvoyer le code dans {{seconds}} s',
    resent: 'Nouveau code envoyé',
    spamHint: 'Rien reçu ? Regardez dans vos courriers indésirables.',
  },
};
