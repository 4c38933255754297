import account from './account.json';
import articles from './articles.json';
import auth from './auth.json';
import buildings from './buildings.json';
import chat from './chat.json';
import common from './common.json';
import documents from './documents.json';
import listings from './listings.json';
import moderation from './moderation.json';
import navigation from './navigation.json';
import notices from './notices.json';
import notifications from './notifications.json';
import privacy from './privacy.json';
import reports from './reports.json';

export const en = {
  account,
  articles,
  auth,
  buildings,
  chat,
  common,
  documents,
  listings,
  moderation,
  navigation,
  notices,
  notifications,
  privacy,
  reports,
};
