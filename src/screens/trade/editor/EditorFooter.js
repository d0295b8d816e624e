import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/layout/Screen';
import { useKeyboardVisible } from '../../../components/layout/useKeyboardVisible';
import { ErrorNotice } from '../../../components/Notice';
import { Column, Row } from '../../../components/Stack';
import { Caption } from '../../../components/Text';
import { joinCaption } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';
import { calculateDraftFigures } from './orderDraft';
import { PaymentChoice } from './PaymentChoice';

/** The payment choice, total and submit button. Empty `methods` hide the payment choice. */
export function EditorFooter({ editor, methods, submitLabel, submission }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisible();
  const { draft } = editor;
  const figures = calculateDraftFigures(draft);
  const { totalCents, paidCents, carriedCents } = figures;
  const excessCents = carriedCents - totalCents;

  return (
    <Footer>
      <ErrorNotice error={submission.error} />
      {carriedCents > 0 && (
        <Caption>
          {joinCaption(
            t('sale.carriedPayment', { amount: formatAmount(carriedCents) }),
            excessCents > 0 &&
              t('sale.carriedExcess', { amount: formatAmount(excessCents) }),
            excessCents < 0 &&
              t('orders.amountDue', { amount: formatAmount(-excessCents) }),
          )}
        </Caption>
      )}
      {methods.length > 0 &&
        !isKeyboardVisible &&
        !(carriedCents > 0 && excessCents >= 0) && (
          <PaymentChoice editor={editor} figures={figures} methods={methods} />
        )}
      <Row canWrap>
        <Column style={styles.total}>
          <Caption>
            {joinCaption(
              t('orders.total'),
              (draft.paymentMode === 'part' ||
                (paidCents > 0 && paidCents < totalCents)) &&
                t('sale.amountPaidNow', { amount: formatAmount(paidCents) }),
            )}
          </Caption>
          <Amount
            role="status"
            cents={totalCents}
            variant="total"
            color="primary"
            hasSmallCents
          />
        </Column>
        <Button
          label={submitLabel}
          isDisabled={draft.lines.length === 0}
          isBusy={submission.isRunning}
          onPress={submission.run}
          style={styles.save}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  total: { minWidth: '48%' },
  save: { flexGrow: 1 },
});
