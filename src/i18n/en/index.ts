import { common, countdown, drift, habits, tabs, tiers, variants } from './common';
import { deepDive } from './deepDive';
import { history } from './history';
import { paywall } from './paywall';
import { consent } from './consent';

export const en = {
  common,
  countdown,
  deepDive,
  history,
  consent,
  drift,
  habits,
  paywall,
  tabs,
  tiers,
  variants,
};
