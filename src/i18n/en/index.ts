import { common, countdown, drift, habits, tabs, tiers, variants } from './common';
import { consent } from './consent';
import { crash } from './crash';
import { deepDive } from './deepDive';
import { history } from './history';
import { logEntry } from './logEntry';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { photo } from './photo';
import { reveal } from './reveal';
import { signIn } from './signIn';
import { welcome } from './welcome';

export const en = {
  common,
  consent,
  countdown,
  crash,
  deepDive,
  drift,
  habits,
  logEntry,
  history,
  notifications,
  onboarding,
  paywall,
  photo,
  reveal,
  signIn,
  tabs,
  tiers,
  variants,
  welcome,
};
