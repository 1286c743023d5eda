import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { common } from './en/common';
import { explore } from './en/explore';
import { favourites } from './en/favourites';
import { finish } from './en/finish';
import { map } from './en/map';
import { myWalks } from './en/myWalks';
import { organise } from './en/organise';
import { photo } from './en/photo';
import { scan } from './en/scan';
import { tracking } from './en/tracking';
import { trail } from './en/trail';
import { walk } from './en/walk';

const translation = {
  account,
  common,
  explore,
  favourites,
  finish,
  map,
  myWalks,
  organise,
  photo,
  scan,
  tracking,
  trail,
  walk,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export function initializeText(): void {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    // Values are users' text: React escapes them, and i18next must not interpret them.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
}
