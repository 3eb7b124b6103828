export const map = {
  start: { label: 'Départ', initial: 'D' },
  end: { label: 'Arrivée', initial: 'A' },
  notice: {
    notDownloaded: 'Zone non téléchargée',
    unreachable: 'Fond de carte indisponible',
  },
  profile: {
    label: 'Profil d’altitude, de {{min}} à {{max}}',
    unavailable: 'Profil d’altitude indisponible',
  },
};
