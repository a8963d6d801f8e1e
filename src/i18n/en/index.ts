import { common, countdown, drift, habits, tabs, tiers, variants } from './common';
import { consent } from './consent';
import { deepDive } from './deepDive';
import { history } from './history';
import { paywall } from './paywall';
import { reveal } from './reveal';

export const en = {
  reveal,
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
