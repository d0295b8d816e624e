import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useCapability } from '../../store/session';
import { IconButton } from '../Button';
import { confirmAction, showError } from '../overlays/Dialog';
import { showToast } from '../overlays/Toast';
import { useAsyncAction } from '../useAsyncAction';
import { SwitchField } from './fields';
import { FormScreen } from './FormLayouts';

/**
 * The form of a named record that can be archived, or deleted by `removeRecord` while unused.
 * `onRemoved` replaces going back after a deletion, when the previous screen showed the record.
 */
export function RecordFormScreen({
  record,
  removeRecord,
  onRemoved,
  children,
  ...formProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRemove =
    useCapability('manageRecords') && Boolean(record) && !record.queueItem;

  async function confirmAndRemove() {
    const isConfirmed = await confirmAction({
      title: t('common.deleteTitle', { name: record.name }),
      message: t('common.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { outcome } = await removeRecord(record.id);
      showToast(t(`common.removalOutcomes.${outcome}`, { name: record.name }));
      if (outcome === 'deleted' && onRemoved) {
        onRemoved();
      } else {
        navigation.goBack();
      }
    }
  }

  const removal = useAsyncAction(confirmAndRemove, { onError: showError });
  return (
    <FormScreen
      submitLabel={t('common.save')}
      isLeaving={removal.isRunning}
      headerActions={
        canRemove && (
          <IconButton
            label={t('common.delete')}
            icon={Trash}
            onPress={removal.run}
          />
        )
      }
      {...formProps}
    >
      {children}
      {canRemove && (
        <SwitchField
          name="archived"
          label={t('common.archived')}
          hint={t('common.archivedHint')}
        />
      )}
    </FormScreen>
  );
}
