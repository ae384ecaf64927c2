import { createInstance } from 'i18next';

import commands from './en/commands.json';
import common from './en/common.json';
import home from './en/home.json';
import location from './en/location.json';
import permission from './en/permission.json';
import schedule from './en/schedule.json';
import timeline from './en/timeline.json';

const translation = { commands, common, home, location, permission, schedule, timeline };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders plain text, so HTML escaping would corrupt names such as "Sam's door".
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
