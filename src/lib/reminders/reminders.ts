/** Repeats every week at a wall-clock time in the device's timezone. */
export interface WeeklyReminder {
  /** 1 is Sunday and 7 is Saturday. */
  weekday: number;
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface Reminders {
  /** Replaces every scheduled reminder with `reminders`. */
  replaceAll(reminders: WeeklyReminder[]): Promise<void>;
  /** Cancels every reminder and dismisses every delivered notification. */
  clearAll(): Promise<void>;
}
