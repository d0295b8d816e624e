import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountsQuery } from '../../api/accounts';
import { sizes, spacing } from '../../theme';
import { Button } from '../Button';
import { ButtonRow } from '../layout/Screen';
import { showError } from '../overlays/Dialog';
import { useAsyncAction } from '../useAsyncAction';
import {
  acceptReport,
  confirmAndWithdrawReport,
  pickPaymentAccount,
  promptToRejectReport,
} from './paymentActions';

/** Buttons beneath a list row. `actions` holds `Button` props, whose `onPress` may be async. */
export function RowActions({ actions }) {
  const request = useAsyncAction(onPress => onPress(), { onError: showError });
  return (
    <View style={styles.container}>
      <ButtonRow>
        {actions.map(({ label, variant = 'secondary', onPress }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            isDisabled={request.isRunning}
            onPress={() => request.run(onPress)}
            style={styles.button}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

/** The seller accepts or rejects a pending report, and the buyer may withdraw it. */
export function ReportActions({ payment }) {
  const { t } = useTranslation();
  const actions =
    payment.side === 'payable'
      ? [
          {
            label: t('linkedTrades.withdraw'),
            onPress: () => confirmAndWithdrawReport(payment),
          },
        ]
      : [
          {
            label: t('linkedTrades.reject'),
            onPress: () => promptToRejectReport(payment),
          },
          {
            label: t('linkedTrades.accept'),
            variant: 'primary',
            onPress: () => acceptReport(payment),
          },
        ];
  return <RowActions actions={actions} />;
}

export function AccountActions({ payment }) {
  const { t } = useTranslation();
  const accounts = useAccountsQuery().data;
  return (
    <RowActions
      actions={[
        {
          label: t('linkedTrades.chooseAccount'),
          onPress: () => pickPaymentAccount(payment, accounts),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  button: { minHeight: sizes.target },
});
