import { useTranslation } from 'react-i18next';
import { KeypadField } from '../../../components/keypad/KeypadField';
import { Row } from '../../../components/Stack';
import { formatUnit } from '../../../utils/formatNumbers';
import { formatTermSum } from './lineInput';

/** The fields of `keypad`, which is the result of `useLineKeypad`. */
export function LineFields({ keypad, direction, hasCrateType }) {
  const { t } = useTranslation();
  const { texts, isWeighed, hasCount } = keypad;
  const fields = [
    hasCount && {
      name: 'count',
      label: hasCrateType ? t('sale.crateCount') : t('sale.packageCount'),
      text: texts.count,
      flex: 0.85,
    },
    {
      name: 'qty',
      label: isWeighed ? t('sale.gross') : t('products.qty'),
      text: formatTermSum(texts.qty),
      flex: hasCount ? 1.2 : 1,
    },
    isWeighed && { name: 'tare', label: t('sale.tare') },
    {
      name: 'price',
      label: t('sale.pricePerUnit', {
        context: hasCount ? 'compact' : direction,
        unit: formatUnit(keypad.unit),
      }),
    },
  ];
  return (
    <Row gap={isWeighed ? 'xs' : 'sm'}>
      {fields.filter(Boolean).map(({ name, ...props }) => (
        <KeypadField
          key={name}
          {...keypad.getFieldProps(name)}
          isCompact={hasCount}
          {...props}
        />
      ))}
    </Row>
  );
}
