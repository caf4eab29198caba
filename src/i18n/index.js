import './pluralRules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './en/common.js';
import detail from './en/detail.js';
import form from './en/form.js';
import insights from './en/insights.js';
import inventory from './en/inventory.js';
import paid from './en/paid.js';
import places from './en/places.js';
import reminders from './en/reminders.js';
import settings from './en/settings.js';
import templates from './en/templates.js';

const areas = { detail, form, insights, inventory, paid, places, reminders, settings, templates };

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...common, ...areas } } },
  initAsync: false,
  // Text is drawn as text, never parsed as markup.
  interpolation: { escapeValue: false },
});

export const t = i18next.t.bind(i18next);
