import { createInstance } from 'i18next';
import { common, units } from './en/common';
import { failures } from './en/failures';
import { best, detail, headsUp, plan, verdict, wind } from './en/forecast';
import { fueling, history, ride } from './en/ride';
import { generator, importing, routes, strava } from './en/routes';
import { settings } from './en/settings';

const translation = {
  ...{ common, units, failures, settings },
  ...{ routes, importing, generator, strava },
  ...{ wind, verdict, headsUp, detail, plan, best },
  ...{ ride, history, fueling },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Nothing here becomes HTML, and a route called "A & B" has to stay that.
  interpolation: { escapeValue: false },
});

/** For wording outside React. Screens take `t` from `useTranslation`. */
export const { t } = i18n;
