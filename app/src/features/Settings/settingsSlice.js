import { createSlice } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { LANGUAGES } from '@/locales';
import { applyDirection } from '@/services/direction';
import { storage } from '@/services/storage';
import { toastError } from '../toast';
import { selectLocale } from './useLocale';

const STORAGE_KEY = 'settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: 'en' },
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
});
const { changed } = settingsSlice.actions;

const savedSettings = async () => JSON.parse(await storage.get(STORAGE_KEY));
const phoneLanguage = () =>
  getLocales().find(({ languageCode }) => languageCode in LANGUAGES)?.languageCode ?? 'en';

export const loadSettings = () => async (dispatch, getState) => {
  dispatch(changed({ language: phoneLanguage(), ...(await savedSettings()) }));
  await applyDirection(selectLocale(getState()));
};

export const changeSettings = (change) => async (dispatch) => {
  try {
    await storage.set(STORAGE_KEY, JSON.stringify({ ...(await savedSettings()), ...change }));
    dispatch(changed(change));
  } catch {
    dispatch(toastError({ code: 'storage_failed' }));
  }
};

export const chooseLanguage = (language) => async (dispatch, getState) => {
  await dispatch(changeSettings({ language }));
  await applyDirection(selectLocale(getState()));
};
