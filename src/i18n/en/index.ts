import { common, countries, errors, periods, shell } from './common';
import { dashboard } from './dashboard';
import { signIn } from './signIn';

export const english = { common, countries, errors, periods, shell, dashboard, signIn };
