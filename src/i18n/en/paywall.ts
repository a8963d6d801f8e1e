export const paywall = {
  product: 'Morrow Pro',
  title: 'See further ahead',
  horizon: '%{years}Y',
  benefits: {
    envelope: 'Worst and Best, every Sunday',
    horizons: '5-year and 10-year portraits',
    resolution: 'Higher resolution, up to 1024 px',
    deepDives: 'Deep dives and revised futures',
  },
  portraitsOff:
    'Your portraits are off. They need your consent and a photo, with Pro too. You can add both\u00a0in\u00a0Settings.',
  choosePlan: 'Choose a plan',
  loadingPlans: 'Loading plans',
  plans: {
    annual: {
      name: 'Annual',
      period: 'Billed once a year',
      terms: '%{price} a year. Renews until you cancel in your store account.',
    },
    monthly: {
      name: 'Monthly',
      period: 'Billed every month',
      terms: '%{price} a month. Renews until you cancel in your store account.',
    },
    lifetime: {
      name: 'Lifetime',
      period: 'Pay once',
      terms: '%{price}, paid once. Nothing renews.',
    },
  },
  saving: 'Save %{percent}%',
  loggingStaysFree: 'Logging stays free, and your logs stay yours.',
  continue: 'Continue',
  purchasing: 'Confirming your purchase',
  restore: 'Restore purchases',
  restoring: 'Restoring…',
  unavailableTitle: 'The store isn’t answering',
  unavailableMessage:
    'We couldn’t load the plans. Check your connection and that you’re signed in to your store account.',
  problems: {
    cancelled: 'Purchase cancelled. You weren’t\u00a0charged.',
    failed: 'The purchase didn’t go through, and nothing changed. Please try again.',
    pending: 'Your purchase is waiting for approval. Pro unlocks as soon as it goes through.',
    unverified:
      'We couldn’t confirm your purchase yet. It’s safe, and there’s no need to buy again: we’ll keep trying.',
    ownedByOtherAccount:
      'This purchase belongs to another Morrow account. Tap Restore purchases to move it here.',
    nothingToRestore: 'Nothing to restore. This store account has no active Morrow Pro purchase.',
    restoreCancelled: 'Restore cancelled. Nothing changed.',
    restoreFailed: 'We couldn’t check your purchases. Check your connection and try again.',
  },
  unlocked: 'Morrow Pro is unlocked.',
  proTitle: 'You have Pro',
  proLifetime: 'Yours for good. Nothing renews.',
  proRenews: 'Renews on %{date}',
  proEnds: 'Ends on %{date}',
  done: 'Done',
  manage: 'Manage subscription',
};
