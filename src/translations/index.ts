import { createInstance } from 'i18next';

import automations from './en/automations.json';
import commands from './en/commands.json';
import common from './en/common.json';
import deviceDetail from './en/deviceDetail.json';
import devices from './en/devices.json';
import home from './en/home.json';
import location from './en/location.json';
import permission from './en/permission.json';
import plans from './en/plans.json';
import schedule from './en/schedule.json';
import settings from './en/settings.json';
import timeline from './en/timeline.json';
import widgets from './en/widgets.json';

const translation = {
  automations,
  commands,
  common,
  deviceDetail,
  devices,
  home,
  location,
  permission,
  plans,
  schedule,
  settings,
  timeline,
  widgets,
};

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
  nsSeparator: false,
  // React Native renders plain text, so HTML escaping would corrupt names such as "Sam's door".
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
