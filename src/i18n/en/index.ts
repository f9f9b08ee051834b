import { ads } from './ads';
import { alerts } from './alerts';
import { analytics } from './analytics';
import { campaigns } from './campaigns';
import { common, countries, errors, periods, shell } from './common';
import { dashboard } from './dashboard';
import { health } from './health';
import { leaderboard } from './leaderboard';
import { paywall } from './paywall';
import { products } from './products';
import { returns } from './returns';
import { settings } from './settings';
import { signIn } from './signIn';
import { widgets } from './widgets';

export const english = {
  common,
  countries,
  errors,
  periods,
  shell,
  dashboard,
  signIn,
  settings,
  ads,
  products,
  paywall,
  alerts,
  health,
  returns,
  analytics,
  campaigns,
  leaderboard,
  widgets,
};
