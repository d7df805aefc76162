import auth from './auth.json';
import background from './background.json';
import badges from './badges.json';
import claims from './claims.json';
import clubDetail from './clubDetail.json';
import clubForm from './clubForm.json';
import clubs from './clubs.json';
import common from './common.json';
import events from './events.json';
import feed from './feed.json';
import filters from './filters.json';
import manager from './manager.json';
import map from './map.json';
import moderation from './moderation.json';
import photos from './photos.json';
import profile from './profile.json';
import ratings from './ratings.json';
import recommended from './recommended.json';
import reminders from './reminders.json';
import reports from './reports.json';
import search from './search.json';
import settings from './settings.json';

export const en = {
  auth,
  background,
  badges,
  claims,
  clubDetail,
  clubForm,
  clubs,
  common,
  events,
  feed,
  filters,
  manager,
  map,
  moderation,
  photos,
  profile,
  ratings,
  recommended,
  reminders,
  reports,
  search,
  settings,
};
