import { useSelector } from 'react-redux';
import { LOCALES } from '@/locales';

export const selectLocale = (state) => LOCALES[state.settings.language];

/** `t`, `errorText` and the formatters, in the chosen language. */
export const useLocale = () => useSelector(selectLocale);
