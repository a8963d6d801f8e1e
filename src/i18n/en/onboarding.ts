export const onboarding = {
  progress: 'Step %{stepNumber} of %{stepCount}',
  notifications: {
    title: 'Want a nudge?',
    message: 'So a Sunday never slips past you.',
    reveal: { title: 'Sunday at 7 PM', message: 'We’ll tell you when your portrait is ready.' },
    lastCall: {
      title: 'Every Sunday',
      message: 'A last call before your week closes.',
    },
    reminder: {
      title: 'Evenings at 9 PM',
      message: 'A reminder to log. Change it in\u00A0Settings.',
    },
    allow: 'Turn on notifications',
    blocked: 'Notifications are off in your phone’s\u00A0settings.',
  },
};
