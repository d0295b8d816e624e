import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CardBody } from '../../../components/Card';
import { FieldError } from '../../../components/forms/fields';
import { Input } from '../../../components/forms/Input';
import { memoizeControl } from '../../../components/memoizeControl';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { fontWeights, sizes } from '../../../theme';
import { formatAmountInput } from '../../../utils/formatNumbers';
import { calculateDraftFigures, calculateRoundingCents } from './orderDraft';

const DiscountField = memoizeControl(function DiscountFieldContent({
  text,
  errorText,
  onChange,
}) {
  const { t } = useTranslation();
  return (
    <Card isPadded={false}>
      <CardBody>
        <Row isSpread>
          <Text>{t('orders.discount')}</Text>
          <Input
            aria-label={t('orders.discount')}
            inputMode="decimal"
            placeholder="0.00"
            value={text}
            onChangeText={onChange}
            isInvalid={Boolean(errorText)}
            leading={<Text variant="name">¥</Text>}
            style={styles.field}
            inputStyle={styles.input}
          />
        </Row>
        <FieldError message={errorText} />
      </CardBody>
    </Card>
  );
});

export function DiscountCard({ editor: { draft, updateDraft } }) {
  return (
    <DiscountField
      text={
        draft.roundingStepCents
          ? formatAmountInput(calculateRoundingCents(draft))
          : draft.discountText
      }
      errorText={calculateDraftFigures(draft).errorText}
      onChange={discountText =>
        updateDraft({ discountText, roundingStepCents: undefined })
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { width: '45%', minHeight: sizes.target },
  input: { textAlign: 'right', fontWeight: fontWeights.medium },
});
