export const crash = {
  title: 'Morrow hit a snag',
  message: 'That’s on us. Your logs are safe, and a restart should set things right.',
  restart: 'Restart',
  unknownLink: {
    title: 'Nothing behind this link',
    message: 'It may be old or incomplete.',
    goHome: 'Open Morrow',
  },
};
