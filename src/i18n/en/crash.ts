export const crash = {
  title: 'Morrow hit a snag',
  message: 'That’s on us. Everything you’ve saved is safe, and a restart should set things right.',
  restart: 'Restart',
  unknownLink: {
    title: 'Nothing behind this link',
    message: 'It may be out of date, or missing a piece.',
    goHome: 'Open Morrow',
  },
};
