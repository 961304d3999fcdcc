import account from './drafts/account.json';
import data from './drafts/data.json';
import premium from './drafts/premium.json';
import privacy from './drafts/privacy.json';
import reminders from './drafts/reminders.json';
import sharing from './drafts/sharing.json';
import sync from './drafts/sync.json';
import widgets from './drafts/widgets.json';
import type { Language } from './languages';
import core from './locales/en.json';

export const englishBundle = {
  ...core,
  ...sync,
  ...account,
  ...reminders,
  ...privacy,
  ...premium,
  ...sharing,
  ...widgets,
  ...data,
};

export function loadBundle(_language: Language): object {
  return englishBundle;
}
