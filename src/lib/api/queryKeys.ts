import type { QueryClient } from '@tanstack/react-query';

export const USER_KEY = ['user'];
/** The prefix of every query about closed weeks: the list, a week, portraits, a Deep Dive. */
export const WEEKS_KEY = ['weeks'];
export const WEEK_LIST_KEY = [...WEEKS_KEY, 'list'];
export const IMAGES_KEY = ['images'];

/** Refetches what a close, a render or a change of entitlement affects. */
export async function refreshUserAndWeeks(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: USER_KEY }),
    queryClient.invalidateQueries({ queryKey: WEEKS_KEY }),
  ]);
}
