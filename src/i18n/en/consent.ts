export const consent = {
  title: 'Turn on AI portraits?',
  accept: 'Accept',
  sent: {
    title: 'What is sent',
    message: 'Your selfie and a few numbers about your week. They go to %{provider}.',
  },
  when: {
    title: 'When',
    message: 'On Sunday at 7 PM, when you upgrade, and when you ask for a\u00A0portrait.',
  },
  never: { title: 'Never', message: 'Sold, shared with anyone else or used for\u00A0training.' },
  revoke: {
    title: 'Change your mind',
    message: 'Turn it off any time in Settings. Logging works either way.',
  },
};
