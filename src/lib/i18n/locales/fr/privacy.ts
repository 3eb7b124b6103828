export const privacy = {
  title: 'Vos données et vos droits',
  summary:
    'Vos parcours sont privés tant que vous ne les partagez pas. Lacet ne contient ni publicité ni mesure d’audience.',
  stored: {
    title: 'Ce que nous gardons, et pourquoi',
    account: {
      title: 'Votre compte',
      text: 'Votre adresse e-mail, ou votre identifiant Apple ou Google, pour vous connecter. Vos unités et, si vous les indiquez, votre nom et votre photo.',
    },
    routes: {
      title: 'Vos parcours',
      text: 'Vos tracés avec leurs horaires, vos photos et vos fichiers GPX, pour les retrouver sur tous vos appareils. Le lieu et la date inscrits dans une photo en sont retirés.',
    },
    location: {
      title: 'Votre position',
      text: 'Elle n’est suivie en arrière-plan que pendant une sortie. La trace nous est envoyée à la fin, pour calculer le dénivelé, et n’est gardée que si vous l’enregistrez. Une recherche autour de vous transmet votre position sans la conserver.',
    },
    device: {
      title: 'Sur votre téléphone',
      text: 'Vos parcours, vos photos et vos cartes y sont gardés pour servir hors ligne, et y restent si vous vous déconnectez. La sauvegarde d’un iPhone inclut vos tracés, vos photos et vos fichiers GPX.',
    },
  },
  visible: {
    title: 'Qui voit quoi',
    shared: {
      title: 'Un parcours partagé',
      text: 'Son tracé, sa description et ses photos sont visibles avec votre nom et votre photo, par les personnes qui ont le lien ou, s’il est public, dans la Communauté. Vos horaires et votre adresse e-mail ne le sont jamais.',
    },
    providers: {
      title: 'Google et Apple',
      text: 'La vue 3D s’appuie sur Google Maps, qui reçoit alors votre adresse IP et la zone affichée. Si vous vous connectez avec Apple ou Google, ce service sait que vous utilisez Lacet.',
    },
  },
  retention: {
    title: 'Combien de temps',
    account: {
      title: 'Tant que votre compte existe',
      text: 'Si vous le supprimez, vos parcours, vos photos, vos fichiers et vos informations sont effacés sous 30 jours. Les copies faites par d’autres leur restent.',
    },
    deletedRoute: {
      title: '30 jours pour un parcours supprimé',
      text: 'Il n’est plus visible dès la synchronisation, puis il est effacé avec ses fichiers.',
    },
    signIn: {
      title: '10 minutes pour un code de connexion',
      text: 'Un appareil reste ensuite connecté un an au plus. Votre adresse IP sert uniquement à limiter les abus.',
    },
  },
  rights: {
    title: 'Vos droits',
    gdpr: {
      title: 'Ce que prévoit le RGPD',
      text: 'Vous pouvez consulter, corriger, emporter et effacer vos données, limiter leur usage ou vous y opposer. Vous pouvez aussi saisir la CNIL (cnil.fr).',
    },
    inApp: {
      title: 'Directement dans Lacet',
      text: 'Chaque parcours s’exporte en GPX. Dans Profil, vous pouvez changer de nom et de photo, ou supprimer votre compte et vos données.',
    },
    operator: 'Responsable du traitement',
    contact: 'Pour toute autre demande',
    noMailApp: 'Aucune messagerie n’est configurée. Écrivez à {{email}}.',
  },
  credits: {
    title: 'Crédits',
    ign: {
      title: '© IGN',
      text: 'Carte topographique de l’Institut national de l’information géographique et forestière.',
    },
    osm: {
      title: '© les contributeurs d’OpenStreetMap',
      text: 'Sentiers et noms de lieux, sous licence ODbL (openstreetmap.org/copyright).',
    },
  },
};
