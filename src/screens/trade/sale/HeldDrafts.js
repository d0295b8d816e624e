import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../../components/Amount';
import { ChipScroller } from '../../../components/Chips';
import { Column, Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useBusiness } from '../../../store/session';
import { colors, radii, sizes, spacing, tones } from '../../../theme';
import { formatInstant } from '../../../utils/formatDates';
import {
  formatCounterpartyName,
  joinCaption,
} from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';
import { calculateDraftFigures, NO_SUPPLIER } from '../editor/orderDraft';

function useDraftName({ counterparty }, direction) {
  const { t } = useTranslation();
  if (direction === 'sale') {
    return formatCounterpartyName(counterparty ?? { isWalkIn: true });
  }
  return counterparty?.id === NO_SUPPLIER.id
    ? t('traceability.receiptTypes.stockReceipt')
    : (counterparty?.name ?? t('purchases.noSupplier'));
}

function HeldDraft({ draft, direction, ...props }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const name = useDraftName(draft, direction);
  const { totalCents } = calculateDraftFigures(draft);
  return (
    <Touchable
      aria-label={t('sale.resume', {
        context: direction,
        name,
        amount: formatAmount(totalCents),
      })}
      style={styles.draft}
      {...props}
    >
      <Pause size={sizes.icon} color={colors.warning} />
      <Column style={styles.text}>
        <Row isSpread>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Amount cents={totalCents} variant="label" />
        </Row>
        <Caption numberOfLines={1}>
          {joinCaption(
            t('sale.heldAt', {
              time: formatInstant(draft.heldAt, business, 'time'),
            }),
            draft.lines[0].productName,
          )}
        </Caption>
      </Column>
    </Touchable>
  );
}

/** The held drafts, oldest first. Resuming one holds the open draft. */
export function HeldDrafts({
  editor: { direction, heldDrafts, openDraft },
  isDisabled,
}) {
  return (
    heldDrafts.length > 0 && (
      <ChipScroller>
        {heldDrafts.map(draft => (
          <HeldDraft
            key={draft.id}
            draft={draft}
            direction={direction}
            isDisabled={isDisabled}
            onPress={() => openDraft(draft)}
          />
        ))}
      </ChipScroller>
    )
  );
}

const styles = StyleSheet.create({
  draft: {
    maxWidth: sizes.chipWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    backgroundColor: tones.warning.background,
    borderRadius: radii.control,
  },
  text: { flexShrink: 1 },
});
