import auth from './en/auth.json';
import catalog from './en/catalog.json';
import common from './en/common.json';
import diary from './en/diary.json';
import health from './en/health.json';
import help from './en/help.json';
import inbox from './en/inbox.json';
import meals from './en/meals.json';
import onboarding from './en/onboarding.json';
import paywall from './en/paywall.json';
import progress from './en/progress.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import shopping from './en/shopping.json';
import support from './en/support.json';
import sync from './en/sync.json';
import today from './en/today.json';
import workouts from './en/workouts.json';

export const ENGLISH = {
  auth,
  catalog,
  common,
  diary,
  health,
  help,
  inbox,
  meals,
  onboarding,
  paywall,
  progress,
  reminders,
  settings,
  shopping,
  support,
  sync,
  today,
  workouts,
};
