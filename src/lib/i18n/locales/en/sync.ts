import type { sync as french } from '../fr/sync';

export const sync: typeof french = {
  title: 'Sync',
  states: { local: 'Local', pending: 'Pending', synced: 'Synced', conflict: 'Conflict' },
  phases: {
    offline: {
      title: 'Offline',
      message:
        'Your routes are still available. Your changes will be sent when the network is back.',
    },
    serverFailure: {
      title: 'Cannot connect',
      message: 'Your changes are safe on this device. Lacet retries automatically.',
    },
    storageFailure: {
      title: 'Not enough space',
      message: 'Lacet can no longer save on this device. Free up some space, then try again.',
    },
    firstSync: {
      title: 'Fetching…',
      message: 'Your routes are on their way to this device. You can already open the first ones.',
    },
    uploading: {
      title: 'Sending…',
      message: 'Your changes will be on your other devices in a moment.',
    },
    rejected: {
      title: 'Could not send',
      message: 'Some changes exist only on this device. Correct them, or try again.',
    },
    upToDate: {
      title: 'Up to date',
      message: 'Your routes are backed up and ready on all your devices.',
    },
  },
  pendingSummary: '{{count}} pending',
  banner: {
    withPendingChanges_one: '{{cause}} · {{count}} change pending',
    withPendingChanges_other: '{{cause}} · {{count}} changes pending',
    withoutPendingChanges: '{{cause}} · Your routes are still available',
    withoutFirstSync: '{{cause}} · Some routes may be missing',
    firstSync_zero: 'Fetching your routes…',
    firstSync_one: 'Fetching your routes… {{count}} received',
    firstSync_other: 'Fetching your routes… {{count}} received',
    rejected_one: '{{count}} route could not be sent',
    rejected_other: '{{count}} routes could not be sent',
  },
  notice: {
    conflictTitle: 'Conflict copy',
    conflictMessage:
      'This route was changed on two devices at once. This copy keeps the older version: compare them, then delete the one you don’t need.',
    conflictWithoutOtherVersion:
      'This route was changed on one device, and its other version has been deleted. This copy keeps your changes.',
    openOtherVersion: 'See the other version',
    rejectedTitle: 'Saved on this device only',
  },
  rejections: {
    default:
      'This route could not be sent. Check its name and its line: every edit sends it again.',
    media_invalid: 'One of its photos is unreadable. Remove it to send the route again.',
    media_not_owned: 'One of its photos is missing. Remove it to send the route again.',
    media_quota_exceeded:
      'Your photo storage is full. Remove its new photos to send the route again.',
    payload_too_large: 'This route is too large. Shorten it or remove some photos.',
  },
  lastSync: 'Last sync',
  neverSynced: 'Never',
  syncedRouteCount: 'Synced routes',
  ratio: '{{part}} of {{total}}',
  sections: {
    local: 'To correct',
    pending: 'Waiting to be sent',
    conflict: 'Conflicts to review',
  },
  changes: {
    created: 'New route',
    edited: 'Route edited',
    deleted: 'Deletion',
    visibility: 'Visibility changed',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
    conflict: 'Changed on two devices at once',
  },
  syncNow: 'Sync now',
};
