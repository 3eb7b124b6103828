import type { privacy as french } from '../fr/privacy';

export const privacy: typeof french = {
  title: 'Your data and your rights',
  summary:
    'Your routes are private until you share them. Lacet has no advertising and no analytics.',
  stored: {
    title: 'What we keep, and why',
    account: {
      title: 'Your account',
      text: 'Your email address, or your Apple or Google identifier, to sign you in. Your units and, if you give them, your name and photo.',
    },
    routes: {
      title: 'Your routes',
      text: 'Your tracks with their times, your photos and your GPX files, so that you have them on all your devices. The place and date stored in a photo are removed from it.',
    },
    location: {
      title: 'Your location',
      text: 'It’s tracked in the background only during an activity. The track is sent to us at the end, to work out the climb, and is kept only if you save it. A search around you sends your location without keeping it.',
    },
    device: {
      title: 'On your phone',
      text: 'Your routes, photos and maps are kept there for offline use, and stay if you sign out. An iPhone’s backup includes your tracks, photos and GPX files.',
    },
  },
  visible: {
    title: 'Who sees what',
    shared: {
      title: 'A shared route',
      text: 'Its track, description and photos are visible with your name and photo, to people who have the link or, if it’s public, in the Community. Your times and email address never are.',
    },
    providers: {
      title: 'Google and Apple',
      text: 'The 3D view uses Google Maps, which then receives your IP address and the area shown. If you sign in with Apple or Google, that service knows that you use Lacet.',
    },
  },
  retention: {
    title: 'For how long',
    account: {
      title: 'As long as your account exists',
      text: 'If you delete it, your routes, photos, files and details are erased within 30 days. Copies made by others stay theirs.',
    },
    deletedRoute: {
      title: '30 days for a deleted route',
      text: 'It stops being visible as soon as it syncs, and is then erased with its files.',
    },
    signIn: {
      title: '10 minutes for a sign-in code',
      text: 'A device then stays signed in for a year at most. Your IP address is used only to limit abuse.',
    },
  },
  rights: {
    title: 'Your rights',
    gdpr: {
      title: 'Under the GDPR',
      text: 'You can access, correct, take away and erase your data, and restrict or object to its use. You can also complain to the CNIL (cnil.fr).',
    },
    inApp: {
      title: 'Right here in Lacet',
      text: 'Every route can be exported as GPX. In Profile, you can change your name and photo, or delete your account and data.',
    },
    operator: 'Data controller',
    contact: 'For any other request',
    noMailApp: 'No mail app is set up. Write to {{email}}.',
  },
  credits: {
    title: 'Credits',
    ign: { title: '© IGN', text: 'Topographic map by the French national mapping agency.' },
    osm: {
      title: '© OpenStreetMap contributors',
      text: 'Trails and place names, under the ODbL licence (openstreetmap.org/copyright).',
    },
  },
};
