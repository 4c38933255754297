import { useLocales } from 'expo-localization';

import type { Locale } from '@/api/types';
import { useAppSelector } from '@/redux/store';

/** The language chosen on this phone, or else the account's, or else the phone's. */
export function useLocale(): Locale {
  const chosenLocale = useAppSelector(
    ({ settings, session }) => settings.locale ?? session.user?.locale,
  );
  const deviceLocale = useLocales()[0].languageCode === 'de' ? 'de' : 'en';
  return chosenLocale ?? deviceLocale;
}
