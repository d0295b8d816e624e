import { create } from 'zustand';
import { readValue, writeValue } from './deviceStorage';

const STORAGE_KEY = 'settings';

/** A null `language` follows the phone. `printer` is the remembered one's `{ id, name }`. */
const DEFAULT_SETTINGS = {
  language: null,
  printer: null,
  paperWidthMm: 58,
  shouldPrintOnSave: true,
};

export const useSettingsStore = create(() => DEFAULT_SETTINGS);

export async function restoreSettings() {
  useSettingsStore.setState({
    ...DEFAULT_SETTINGS,
    ...(await readValue(STORAGE_KEY)),
  });
}

export function updateSettings(changes) {
  useSettingsStore.setState(changes);
  return writeValue(STORAGE_KEY, useSettingsStore.getState());
}
