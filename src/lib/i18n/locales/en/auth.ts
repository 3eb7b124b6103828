import type { auth as french } from '../fr/auth';

export const auth: typeof french = {
  tagline: 'Plan it. Go. Even with no signal.',
  email: {
    label: 'Your email address',
    invalid: 'Enter a full address, with its @ and its domain.',
    submit: 'Get a code',
  },
  providers: { apple: 'Apple', google: 'Google' },
  continueWith: 'Continue with {{provider}}',
  passwordless: 'No password.',
  signOutReasons: {
    expired: 'You’ve been signed out. Sign in again: your routes are waiting.',
    accountDeleted: 'Your account has been deleted.',
  },
  code: {
    title: 'Enter your code',
    sentTo: 'We sent it to <email/>.\nIt’s valid for 10 minutes.',
    label: '6-digit code',
    submit: 'Sign in',
    resend: 'Send the code again',
    resendIn: 'Send the code again in {{seconds}} s',
    resent: 'New code sent',
    spamHint: 'Nothing yet? Check your spam folder.',
  },
};
