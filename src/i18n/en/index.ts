import { common, countdown, drift, habits, tabs, tiers, variants } from './common';
import { consent } from './consent';
import { crash } from './crash';
import { deepDive } from './deepDive';
import { history } from './history';
import { home } from './home';
import { logEntry } from './logEntry';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { photo } from './photo';
import { reveal } from './reveal';
import { settings } from './settings';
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
  home,
  notifications,
  onboarding,
  paywall,
  photo,
  reveal,
  settings,
  signIn,
  tabs,
  tiers,
  variants,
  welcome,
};
