import { common, drift, habits, tabs, tiers, variants } from './common';
import { consent } from './consent';

export const en = {
  common,
  consent,
  drift,
  habits,
  tabs,
  tiers,
  variants,
};
