import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { formatAmount } from '../../utils/formatNumbers';
import { Amount } from '../Amount';
import { IconAvatar } from '../Avatar';
import { Badge } from '../Badge';
import { SplitRow } from '../lists/ListRow';
import { Column, Row } from '../Stack';
import { SyncBadge } from '../SyncBadge';
import { Caption, FittedText, Text } from '../Text';
import { Touchable } from '../Touchable';

function ImageCount({ count }) {
  const { t } = useTranslation();
  return (
    <Row
      gap="xxs"
      accessible
      role="img"
      aria-label={t('finance.photoCount', { count })}
    >
      <ImageIcon size={sizes.iconSmall} color={colors.textSecondary} />
      <Caption>{count}</Caption>
    </Row>
  );
}

/** A movement of money. `balanceCents` is the running balance, in an account's statement. */
export function MoneyRow({
  avatar,
  title,
  caption,
  imageCount,
  amountCents,
  isSigned = true,
  balanceCents,
  isVoided,
  queueItem,
  onPress,
}) {
  const { t } = useTranslation();
  const amountColor = isSigned && amountCents > 0 ? 'success' : 'text';
  return (
    <Touchable onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <IconAvatar {...avatar} />
        <Column gap="xxs" isFlexible>
          <SplitRow
            trailing={
              <Amount
                cents={amountCents}
                hasPlusSign={isSigned}
                color={isVoided ? 'textSecondary' : amountColor}
                style={isVoided && styles.voided}
              />
            }
          >
            <Text
              variant="name"
              color={isVoided ? 'textSecondary' : 'text'}
              numberOfLines={2}
            >
              {title}
            </Text>
          </SplitRow>
          <SplitRow
            trailing={
              <>
                {balanceCents !== undefined && (
                  <FittedText variant="caption" color="textSecondary">
                    {t('finance.balanceOf', {
                      amount: formatAmount(balanceCents),
                    })}
                  </FittedText>
                )}
                <SyncBadge queueItem={queueItem}>
                  {isVoided && <Badge label={t('finance.voided')} />}
                </SyncBadge>
              </>
            }
          >
            <Row gap="xs">
              {Boolean(caption) && (
                <Caption numberOfLines={2}>{caption}</Caption>
              )}
              {imageCount > 0 && <ImageCount count={imageCount} />}
            </Row>
          </SplitRow>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  voided: { textDecorationLine: 'line-through' },
});
