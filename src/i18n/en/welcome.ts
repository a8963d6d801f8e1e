export const welcome = {
  title: 'Meet the person your week is making',
  message:
    'Log sleep, exercise and water in a minute a day. Every Sunday at 7\u00A0PM, see where they\u00A0lead.',
  signIn: 'Sign in with email',
  disclaimer: 'A compass, not a forecast. Portraits are AI-generated and are not medical advice.',
  expired: 'You’ve been signed out. Sign in again to pick up where you left off.',
  accountDeleted: 'Your account is deleted, along with your photo, portraits and logs.',
};
