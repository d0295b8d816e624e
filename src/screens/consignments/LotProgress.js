import { parseQty } from '@dawnstall/domain/quantity';
import { clamp, pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/lists/ListRow';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';
import { joinCaption } from '../../utils/formatNames';
import { formatQty } from '../../utils/formatNumbers';
import {
  formatPackageCount,
  listLotParts,
  listLotSalesRows,
} from './formatConsignments';

// Fits a five-digit quantity, so that the package counts beside it form a column.
const MIN_QTY_WIDTH = 72;
const PART_COLORS = {
  sold: colors.success,
  lost: colors.orange,
  shrinkage: colors.secondary,
  remaining: colors.controlBorder,
};

/** A bar of the received quantity, divided into `parts`. */
export function PartsBar({ lot, parts }) {
  const { t } = useTranslation();
  const soldPercent = Math.floor(
    (100 * parseQty(lot.soldQty)) / parseQty(lot.qty),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={joinCaption(lot.productName, t('consignments.parts.sold'))}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={clamp(soldPercent, 0, 100)}
      style={styles.bar}
    >
      {parts
        .filter(({ qty }) => parseQty(qty) > 0)
        .map(({ name, qty }) => (
          <View
            key={name}
            style={[
              styles.segment,
              { flexGrow: parseQty(qty), backgroundColor: PART_COLORS[name] },
            ]}
          />
        ))}
    </View>
  );
}

function PartRow({ part: { name, label, qty, packageCount }, unit }) {
  return (
    <Row isSpread canWrap gap="xs">
      <Row>
        {Boolean(name) && (
          <View
            style={[styles.swatch, { backgroundColor: PART_COLORS[name] }]}
          />
        )}
        <Text color="textSecondary">{label}</Text>
      </Row>
      <Row style={styles.figures}>
        <Caption>{formatPackageCount(packageCount)}</Caption>
        <Text
          weight={name ? 'medium' : 'bold'}
          align="right"
          style={styles.qty}
        >
          {formatQty(qty, unit)}
        </Text>
      </Row>
    </Row>
  );
}

/** A lot's received quantity with its parts, and what it earned. */
export function LotCard({ lot, isClosed, children }) {
  const { t } = useTranslation();
  const parts = listLotParts(lot, isClosed);
  return (
    <Card>
      <Row gap="md">
        <ProductAvatar product={{ name: lot.productName }} />
        <Column isFlexible>
          <Text role="heading" variant="title">
            {lot.productName}
          </Text>
          {Boolean(lot.origin) && <Caption>{lot.origin}</Caption>}
        </Column>
      </Row>
      <Column gap="sm" style={styles.panel}>
        <PartRow
          part={{
            ...pick(lot, ['qty', 'packageCount']),
            label: t('consignments.parts.received'),
          }}
          unit={lot.unit}
        />
        <PartsBar lot={lot} parts={parts} />
        {parts.map(part => (
          <PartRow key={part.name} part={part} unit={lot.unit} />
        ))}
      </Column>
      <Column gap="sm">
        {listLotSalesRows(lot).map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 1,
    height: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  figures: { marginLeft: 'auto' },
  qty: { minWidth: MIN_QTY_WIDTH },
  segment: { minWidth: spacing.xs },
  swatch: {
    width: spacing.sm + spacing.xxs,
    height: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
  },
  panel: {
    padding: spacing.md,
    backgroundColor: colors.page,
    borderRadius: radii.control,
  },
});
