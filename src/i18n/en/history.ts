export const history = {
  title: 'History',
  eyebrow: 'Your Sundays',
  sundayCount: { one: '1 Sunday', other: '%{count} Sundays' },
  emptyTitle: 'Your Sundays collect here',
  emptyMessage: 'Each week adds a portrait, so you can watch your future drift.',
  emptyAction: 'Log today',
  chartTitle: 'Your drift',
  chartSince: 'Since %{date}',
  chartLabel:
    'Your score over %{count} weeks, from −100 for Worst to 100 for Best, oldest first: %{scores}',
  percentLogged: '%{percent}% logged',
  skipReason: { no_consent: 'Portraits were off', no_photo: 'No photo yet' },
  skipped: 'Skipped',
  delayed: 'Delayed',
  rendering: 'On its way',
  loadMore: 'Load earlier weeks',
};
