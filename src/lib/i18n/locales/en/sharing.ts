import type { sharing as french } from '../fr/sharing';

export const sharing: typeof french = {
  audience: {
    private: 'Nobody else. The link is turned off.',
    link: 'Anyone who receives the link.',
    public: 'Listed in the Community.',
  },
  sendLink: 'Send the link',
  message: '“{{name}}” on Lacet: {{url}}',
  publishing: {
    online: 'Preparing the link…',
    offline:
      'No connection. This choice will apply, and the link will be ready, when the network returns.',
  },
  revoking: {
    online: 'Turning the link off…',
    offline: 'No connection. The route stays shared until the network returns.',
  },
  rejected:
    'This choice is not applied, because the route could not be uploaded. Its page says why.',
  deadLink:
    'This link was turned off, or the route was deleted. Ask the person who sent it for a new link.',
  sharedByLink: 'shared with you',
  guest: {
    map: 'Map of the route',
    export: 'Export the GPX file',
    invitation: 'With an account, follow it even without a network.',
    signIn: 'Sign in',
  },
};
