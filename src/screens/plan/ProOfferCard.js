import BookCheck from 'lucide-react-native/icons/book-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandMark } from '../../assets/BrandMark';
import { IconAvatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, radii, sizes, spacing } from '../../theme';

const BENEFIT_AVATARS = {
  orders: { icon: ReceiptText, tone: 'info' },
  members: { icon: Users, tone: 'success' },
  records: { icon: BookCheck, tone: 'warning' },
};

export function ProOfferCard() {
  const { t } = useTranslation();
  return (
    <Card isPadded={false}>
      <Row gap="md" style={styles.header}>
        <BrandMark size={sizes.avatar} />
        <Column gap="xxs" isFlexible>
          <Text role="heading" variant="title" color="accent">
            {t('plan.offerTitle')}
          </Text>
          <Text variant="caption" color="textInverse">
            {t('plan.offerCaption')}
          </Text>
        </Column>
      </Row>
      {Object.entries(BENEFIT_AVATARS).map(([benefit, avatar]) => (
        <ListRow
          key={benefit}
          leading={<IconAvatar {...avatar} />}
          title={t(`plan.benefits.${benefit}.title`)}
          caption={t(`plan.benefits.${benefit}.caption`)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.primary,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
