import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/Button';
import { StackHeader } from '../../../components/layout/StackHeader';
import { memoizeControl } from '../../../components/memoizeControl';
import { DateButton } from '../editor/DateButton';
import { SaleMenu } from './SaleMenu';

export const SaleHeader = memoizeControl(function SaleHeaderContent({
  title,
  occurredAt,
  updateDraft,
  canHold,
  hasMenu,
  isSaving,
  onHold,
  onDiscard,
}) {
  const { t } = useTranslation();
  return (
    <StackHeader title={title}>
      <DateButton occurredAt={occurredAt} updateDraft={updateDraft} />
      {canHold && (
        <TextButton
          label={t('sale.hold')}
          color="textInverse"
          isDisabled={isSaving}
          onPress={onHold}
        />
      )}
      {hasMenu && <SaleMenu canDiscard={canHold} onDiscard={onDiscard} />}
    </StackHeader>
  );
});
