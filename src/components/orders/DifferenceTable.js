import { deriveOrderReference } from '@dawnstall/domain/orders';
import { isString } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { formatCounterpartyName, joinCaption } from '../../utils/formatNames';
import {
  formatAmount,
  formatUnit,
  trimDecimal,
} from '../../utils/formatNumbers';
import { Column, Row } from '../Stack';
import { Caption, Text } from '../Text';

function useValueFormatter() {
  const { t } = useTranslation();
  const business = useBusiness();
  const counterparties = useCounterpartiesQuery().data ?? [];
  const formattersByField = {
    grossWeights: trimDecimal,
    tare: trimDecimal,
    replacesOrderId: deriveOrderReference,
    replacedByOrderId: deriveOrderReference,
    kind: kind =>
      t(
        [
          `creditNotes.kinds.${kind}`,
          `consignments.chargeKinds.${kind}`,
          `verification.commissionKinds.${kind}`,
        ],
        { defaultValue: kind },
      ),
    direction: direction => t(`verification.directions.${direction}`),
    basisPoints: basisPoints => `${basisPoints / 100}%`,
    unit: formatUnit,
    method: method => t(`payments.methods.${method}`),
    status: status =>
      t([`orders.statuses.${status}`, `payments.statuses.${status}`]),
    counterpartyId: id =>
      formatCounterpartyName(
        counterparties.find(counterparty => counterparty.id === id) ?? {
          name: id,
        },
      ),
  };

  return function formatValue(fieldName, value) {
    if (value === null) {
      return t('common.none');
    }
    if (Array.isArray(value)) {
      return value.map(item => formatValue(fieldName, item)).join('\n');
    }
    if (typeof value === 'object') {
      return joinCaption(
        value.productName ?? value.crateTypeName,
        formatAmount(
          value.lineCents ?? value.amountCents ?? value.totalCents ?? 0,
        ),
      );
    }
    if (fieldName.endsWith('Cents')) {
      return formatAmount(value);
    }
    if (/qty$/i.test(fieldName)) {
      return trimDecimal(String(value));
    }
    if (fieldName.endsWith('At')) {
      return formatInstant(value, business);
    }
    return formattersByField[fieldName]?.(value) ?? String(value);
  };
}

/** Shows each altered field's signed value beside its current one. */
export function DifferenceTable({ differences }) {
  const { t } = useTranslation();
  const formatValue = useValueFormatter();

  /** An `index` names one item of a list field. */
  function formatField(name, index) {
    return t(
      [`verification.fields.${name}`, 'verification.fields.other'],
      Number.isInteger(index) ? { context: 'item', position: index + 1 } : {},
    );
  }

  function formatPath(path) {
    return joinCaption(
      ...path.map(
        (segment, index) =>
          isString(segment) && formatField(segment, path[index + 1]),
      ),
    );
  }

  return differences.map(({ path, recordedValue, currentValue }) => (
    <Column key={path.join()} gap="xs">
      <Text variant="label">{formatPath(path)}</Text>
      <Row>
        <Column isFlexible>
          <Caption>{t('verification.recordedValue')}</Caption>
          <Text variant="name">
            {formatValue(path.findLast(isString), recordedValue)}
          </Text>
        </Column>
        <Column isFlexible>
          <Caption>{t('verification.currentValue')}</Caption>
          <Text variant="name" color="error">
            {formatValue(path.findLast(isString), currentValue)}
          </Text>
        </Column>
      </Row>
    </Column>
  ));
}
