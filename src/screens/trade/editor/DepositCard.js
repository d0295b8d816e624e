import {
  assertAmountInRange,
  MONEY_DECIMAL_PLACES,
  parseTypedAmount,
} from '@dawnstall/domain/money';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../../components/Amount';
import { AmountPanel } from '../../../components/AmountPanel';
import { IconButton, TextButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { CrateAvatar } from '../../../components/crates/CrateAvatar';
import { parsePackageCount, tryParse } from '../../../components/forms/schemas';
import { Keypad } from '../../../components/keypad/Keypad';
import { KeypadField } from '../../../components/keypad/KeypadField';
import { useKeypadFields } from '../../../components/keypad/useKeypadFields';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { pickOption } from '../../../components/overlays/OptionSheet';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { Sheet } from '../../../components/overlays/Sheet';
import { Row } from '../../../components/Stack';
import { formatAmount, formatAmountInput } from '../../../utils/formatNumbers';
import { getDeposit, setDeposit } from './draftDeposits';
import { useActiveCrateTypes } from './editorQueries';

function parseDeposit(texts) {
  const count = parsePackageCount(texts.count);
  const unitPriceCents = parseTypedAmount(texts.price || '0');
  assertAmountInRange('lineCents', count * unitPriceCents);
  return { count, unitPriceCents };
}

function DepositSheet({ deposit, onClose }) {
  const { t } = useTranslation();
  const keypad = useKeypadFields({
    count: String(deposit.count),
    price: formatAmountInput(deposit.unitPriceCents),
  });
  const { value, errorText } = tryParse(() => parseDeposit(keypad.texts));
  const decimalPlaces =
    keypad.activeName === 'price' ? MONEY_DECIMAL_PLACES : 0;
  return (
    <Sheet
      title={deposit.crateTypeName}
      leading={<CrateAvatar />}
      onDismiss={onClose}
      footer={
        <Keypad
          onKey={key => keypad.pressKey(key, decimalPlaces)}
          submitLabel={t('common.done')}
          onSubmit={() => value && onClose({ ...deposit, ...value })}
        />
      }
    >
      <Row>
        <KeypadField
          label={t('sale.crateCount')}
          {...keypad.getFieldProps('count')}
        />
        <KeypadField
          label={t('sale.depositEach')}
          {...keypad.getFieldProps('price')}
        />
      </Row>
      {errorText ? (
        <Notice tone="error" message={errorText} />
      ) : (
        <AmountPanel
          label={t('sale.deposit')}
          cents={value.count * value.unitPriceCents}
        />
      )}
    </Sheet>
  );
}

/** The draft's crate deposits. It renders nothing for a business that lends no crates. */
export const DepositCard = memo(function DepositCardContent({
  direction,
  deposits = [],
  updateDraft,
}) {
  const { t } = useTranslation();
  const unusedDeposits = useActiveCrateTypes(direction)
    .map(crateType => getDeposit(deposits, crateType))
    .filter(({ count }) => count === 0);
  const saveDeposit = deposit =>
    updateDraft(draft => ({
      deposits: setDeposit(draft.deposits ?? [], deposit),
    }));

  async function editDeposit(deposit) {
    const editedDeposit = await openOverlay(DepositSheet, { deposit });
    if (editedDeposit) {
      saveDeposit(editedDeposit);
    }
  }

  async function addDeposit() {
    const options = unusedDeposits.map(deposit => ({
      value: deposit,
      label: deposit.crateTypeName,
      caption: formatAmount(deposit.unitPriceCents),
    }));
    const option =
      options.length === 1
        ? options[0]
        : await pickOption({ title: t('products.crateType'), options });
    if (option) {
      await editDeposit(option.value);
    }
  }

  return (
    deposits.length + unusedDeposits.length > 0 && (
      <RowCard>
        {deposits.map(deposit => (
          <Row key={deposit.crateTypeId} gap="xxs">
            <ListRow
              leading={<CrateAvatar />}
              title={deposit.crateTypeName}
              caption={`${t('sale.deposit')} ${deposit.count} × ${formatAmount(deposit.unitPriceCents)}`}
              onPress={() => editDeposit(deposit)}
              style={styles.row}
            >
              <Amount cents={deposit.count * deposit.unitPriceCents} />
            </ListRow>
            <IconButton
              label={t('sale.removeDeposit')}
              icon={X}
              color="textSecondary"
              onPress={() => saveDeposit({ ...deposit, count: 0 })}
            />
          </Row>
        ))}
        {unusedDeposits.length > 0 && (
          <TextButton
            label={t('sale.addDeposit')}
            icon={Plus}
            onPress={addDeposit}
          />
        )}
      </RowCard>
    )
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, paddingRight: 0 },
});
