export const common = {
  appName: 'Morrow',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  undo: 'Undo',
  retry: 'Retry',
  notNow: 'Not now',
  loading: 'Loading',
  terms: 'Terms',
  privacy: 'Privacy',
  openSettings: 'Open Settings',
  loadFailedTitle: 'That didn’t load',
  networkError: 'We can’t reach Morrow. Check your connection and try again.',
  unexpectedError: 'Something went wrong on our side. Please\u00a0try\u00a0again.',
  disclaimer:
    'AI-generated. A compass, not a forecast: not a photograph, and not medical, dermatological or clinical\u00a0advice.',
};

export const tabs = {
  index: 'Today',
  reveal: 'Reveal',
  history: 'History',
  settings: 'Settings',
  addLog: 'Add a log',
};

export const habits = {
  sleep: { name: 'Sleep', unit: 'h', longUnit: 'hours' },
  exercise: { name: 'Exercise', unit: 'min', longUnit: 'minutes' },
  water: { name: 'Water', unit: 'ml', longUnit: 'millilitres' },
};

export const tiers = { low: 'Hazy', mid: 'Soft', high: 'Sharp', pro: 'Sharp' };

export const variants = { worst: 'Worst', prediction: 'Prediction', best: 'Best' };

export const drift = {
  toward_best: 'Toward Best',
  steady: 'Steady',
  toward_worst: 'Toward Worst',
  noData: 'No data this week',
};

export const countdown = {
  days: '%{days}d %{hours}h',
  hours: '%{hours}h %{minutes}m',
  minutes: '%{minutes}m',
};
