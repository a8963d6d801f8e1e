export const notifications = {
  revealChannel: 'Sunday portrait',
  reminderChannel: 'Reminders',
  dailyTitle: 'A minute for future you',
  dailyBody: 'Log today’s sleep, exercise and water to sharpen Sunday’s portrait.',
  sundayTitle: 'Last call for this week',
  sundayBody: 'Add anything you’ve missed before the week closes.',
  revealArrived: 'Your new portrait is here.',
  viewReveal: 'View',
};
