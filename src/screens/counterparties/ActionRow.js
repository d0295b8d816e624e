import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAvatar } from '../../components/Avatar';
import { callPhone } from '../../components/counterparties/callPhone';
import { promptForOpeningBalance } from '../../components/counterparties/OpeningBalanceSheet';
import { promptForRefund } from '../../components/counterparties/RefundSheet';
import { showError } from '../../components/overlays/Dialog';
import { pickOption } from '../../components/overlays/OptionSheet';
import { Row } from '../../components/Stack';
import { TileLabel } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useCanWrite } from '../../store/session';
import { spacing } from '../../theme';

const SIDES = Object.values(LEDGER_SIDES);

function Action({ label, icon, onPress }) {
  const action = useAsyncAction(onPress, { onError: showError });
  return (
    <Touchable aria-label={label} onPress={action.run} style={styles.action}>
      <IconAvatar icon={icon} tone="info" />
      <TileLabel
        label={label}
        variant="caption"
        align="center"
        style={styles.label}
      />
    </Touchable>
  );
}

export function ActionRow({ counterparty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, phone, queueItem } = counterparty;
  const canManage = useCanWrite('manageRecords') && !queueItem;
  const prepaidSide = SIDES.find(side => counterparty[`${side}Cents`] < 0);

  async function editOpeningBalance() {
    const option = await pickOption({
      title: t('repayments.openingBalance'),
      options: SIDES.map(value => ({
        value,
        label: t(`repayments.sides.${value}.openingAmount`),
      })),
    });
    if (option) {
      await promptForOpeningBalance(option.value, counterparty);
    }
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Action
        label={t('statements.title')}
        icon={FileText}
        onPress={() => navigation.navigate('Statement', { counterpartyId: id })}
      />
      {Boolean(phone) && (
        <Action
          label={t('counterparties.call')}
          icon={Phone}
          onPress={() => callPhone(phone)}
        />
      )}
      {canManage && (
        <Action
          label={t('repayments.openingBalance')}
          icon={Flag}
          onPress={editOpeningBalance}
        />
      )}
      {canManage && prepaidSide && (
        <Action
          label={t('repayments.refund')}
          icon={Undo2}
          onPress={() => promptForRefund(id, prepaidSide)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
  label: { alignSelf: 'stretch' },
});
