import { MANUAL_PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/Chips';
import { Footer } from '../../components/layout/Screen';
import { ErrorNotice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Caption } from '../../components/Text';

export function RepaymentFooter({ draft, balanceCents, submission }) {
  const { t } = useTranslation();
  const { amountCents, waiverCents, plan } = draft;
  const newBalanceCents = balanceCents - amountCents - waiverCents;
  return (
    <Footer>
      <ErrorNotice error={submission.error} />
      {amountCents > 0 && (
        <ChoiceChips
          label={t('payments.method')}
          options={MANUAL_PAYMENT_METHODS.map(value => ({
            value,
            label: t(`payments.methods.${value}`),
          }))}
          value={draft.method}
          onChange={method => draft.update({ method })}
          isStretched
        />
      )}
      <Row gap="lg" isSpread canWrap>
        <Column>
          <Caption>
            {newBalanceCents < 0
              ? t('repayments.prepaidAfter')
              : t('repayments.owedAfter')}
          </Caption>
          <Amount
            cents={Math.abs(newBalanceCents)}
            variant="total"
            color="primary"
            hasSmallCents
          />
        </Column>
        <Button
          label={draft.isReport ? t('linkedTrades.report') : t('common.save')}
          isBusy={submission.isRunning}
          isDisabled={amountCents + plan.prepaidCents + waiverCents === 0}
          onPress={submission.run}
          style={styles.button}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
