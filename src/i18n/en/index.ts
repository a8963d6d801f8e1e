import { common, drift, habits, tabs, tiers, variants } from './common';
import { paywall } from './paywall';
import { consent } from './consent';

export const en = {
  common,
  consent,
  drift,
  habits,
  paywall,
  tabs,
  tiers,
  variants,
};
