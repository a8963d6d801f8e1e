import { common, drift, habits, tabs, tiers, variants } from './common';

export const en = {
  common,
  drift,
  habits,
  tabs,
  tiers,
  variants,
};
