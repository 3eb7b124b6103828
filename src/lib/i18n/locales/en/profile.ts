import type { profile as french } from '../fr/profile';

export const profile: typeof french = {
  title: 'Profile',
  unnamed: 'Add your name',
  version: 'Lacet {{version}}',
  totals: { activities_one: 'Activity', activities_other: 'Activities', climb: 'Total climb' },
  form: {
    editTitle: 'Edit my profile',
    requiredTitle: 'What name will you share under?',
    subtitle: 'Your name and photo appear with the routes that you share.',
    name: 'Display name',
    nameMissing: 'Enter a first name or a nickname.',
    nameTooLong: 'This name is too long. Shorten it.',
    addPhoto: 'Add a photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove the photo',
  },
  preferences: 'Preferences',
  units: {
    title: 'Units',
    subtitle: 'This applies to all your devices.',
    metric: 'Kilometres, metres',
    imperial: 'Miles, feet',
  },
  language: 'Language',
  appearance: {
    title: 'Appearance',
    system: 'Automatic',
    systemDescription: 'Follows the phone’s setting.',
    light: 'Light',
    dark: 'Dark',
  },
  myData: 'My data',
  sync: 'Sync',
  storage: {
    title: 'Storage',
    used: 'Used by Lacet',
    free: 'Free on this phone',
    maps: 'Offline maps',
    routes: 'Routes and photos',
    freeUp: 'Free up space',
    clearCache: 'Clear temporary images',
    clearCacheDescription: 'Previews and photos that you viewed will come back once online.',
    cacheCleared: 'Temporary images cleared',
    removeMaps: 'Delete all maps',
    removeMapsTitle: 'Delete all maps?',
    removeMapsMessage:
      'You free up {{size}} and keep your routes. Remember to download the map again before you go without signal.',
    mapsRemoved: 'Maps deleted',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your routes will be there when you next sign in.',
    unsynced_one:
      '{{count}} route isn’t synced yet. It stays on this phone until you next sign in.',
    unsynced_other:
      '{{count}} routes aren’t synced yet. They stay on this phone until you next sign in.',
    recording:
      'An activity is in progress. Tracking stops, and it will be on this phone when you sign back in.',
  },
  deletion: {
    action: 'Delete my account and data',
    title: 'Delete my account',
    warning: 'This can’t be undone. First export as GPX the routes that you want to keep.',
    offline: 'Deleting your account needs a connection.',
    immediately: 'Right away',
    devices: 'All your devices are signed out.',
    sharing: 'Your routes leave the Community and your links stop working.',
    phones:
      'Your routes, photos and maps are erased from this phone, and from your other devices as soon as they open Lacet online.',
    within30Days: 'Within 30 days',
    servers: 'Your routes, photos, files, name and address are erased from our servers.',
    copies:
      'Copies that others made of your routes stay theirs, without your photos. You can create a new, empty account with the same address.',
    confirmTitle: 'Delete everything?',
    confirmMessage: 'Your account, routes and photos can’t be recovered.',
    confirm: 'Delete for good',
  },
};
