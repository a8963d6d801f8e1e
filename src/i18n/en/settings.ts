export const settings = {
  title: 'Settings',
  offline: 'You’re offline. Changes here need a connection.',
  version: 'Morrow %{version}',
  plan: {
    free: 'Free plan',
    freeWithReveals: {
      one: 'Free plan · 1 full reveal left',
      other: 'Free plan · %{count} full reveals left',
    },
    upgrade: 'See what Pro adds',
    revealsUsed: 'Both full reveals used. See what Pro adds',
    pro: 'Morrow Pro · %{plan}',
    lapsed: 'Pro ended on %{date}. Your logs and portraits are kept. Resubscribe any time.',
  },
  targets: {
    section: 'Daily targets',
    title: '%{habit} target',
    caption: 'Each day',
    explanation: 'This week is measured against your new target. Past weeks keep theirs.',
  },
  portraits: {
    section: 'Portraits',
    consent: 'AI portraits',
    revokeTitle: 'Turn off AI portraits?',
    revokeMessage:
      'Nothing more is sent, and Sundays pass without a portrait. Logging keeps working. Your photo and past portraits stay until you delete them.',
    revokeConfirm: 'Turn off',
    delete: 'Delete portraits',
    deleteTitle: 'Delete all portraits?',
    deleteMessage:
      'Every portrait from every week is deleted for good, on all your devices. Your logs and baseline photo stay.',
    deleteConfirm: 'Delete all',
    deleted: 'Your portraits are deleted.',
  },
  photo: {
    title: 'Baseline photo',
    added: 'Added %{date}',
    missing: 'Add',
    preview: 'Your baseline photo',
    explanation: 'Every new portrait starts from this photo.',
    explanationWithoutConsent:
      'It isn’t sent anywhere while AI portraits are off. Turn them on to replace it.',
    replace: 'Replace photo',
    delete: 'Delete photo',
    deleteTitle: 'Delete your photo?',
    deleteMessage:
      'It’s deleted for good, and Sundays pass without a portrait until you add a new one. Past portraits stay.',
    deleteConfirm: 'Delete',
    deleted: 'Your photo is deleted.',
  },
  reminders: {
    section: 'Reminders',
    title: 'Daily reminder',
    off: 'Off',
    toggle: 'Remind me to log',
    weekdays: 'Monday to Saturday',
    time: 'Reminder time',
    onExplanation: 'On Sunday it comes at %{time}, as a last call before the week closes.',
    offExplanation: 'No reminders, on Sunday either. Your portrait’s notification isn’t affected.',
    permissionTitle: 'Notifications are off',
    undetermined: 'Turn them on for reminders and your Sunday portrait.',
    blocked: 'Allow them in your phone’s settings for reminders and your Sunday portrait.',
  },
  data: { section: 'Your data', export: 'Export logs', exportFormat: 'CSV' },
  generalSection: 'General',
  signOut: {
    label: 'Sign out',
    unsyncedTitle: { one: '1 log hasn’t synced', other: '%{count} logs haven’t synced' },
    unsyncedMessage:
      'Signing out deletes anything that is only on this phone. To keep it, stay signed in until it has synced.',
    unsyncedConfirm: 'Delete and sign out',
    unreachableTitle: 'We can’t reach Morrow',
    unreachableMessage:
      'You can still sign out, which clears your data from this phone. But we can’t stop its Sunday notifications from here, so they may keep arriving.',
    unreachableConfirm: 'Sign out anyway',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message: 'Your photo, portraits and logs are deleted for good, on all your devices.',
    billing:
      'This doesn’t cancel a subscription. Billing continues until you cancel it in your store account.',
    word: 'DELETE',
    prompt: 'Type %{word} to confirm',
    confirm: 'Delete my account',
  },
};
