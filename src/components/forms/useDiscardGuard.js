import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { confirmAction } from '../overlays/Dialog';

export function confirmDiscard() {
  return confirmAction({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
  });
}

/** Asks before a button, swipe or Android back leaves a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
