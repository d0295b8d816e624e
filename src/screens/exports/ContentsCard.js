import { EXPORT_RETENTION_HOURS } from '@dawnstall/domain/exports';
import Contact from 'lucide-react-native/icons/contact';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../../components/Avatar';
import { Card, Divider } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';

const SHEET_GROUPS = [
  { name: 'trade', icon: ReceiptText, tone: 'info' },
  { name: 'counterparties', icon: Contact, tone: 'warning' },
  { name: 'stock', icon: Package, tone: 'success' },
  { name: 'finance', icon: Wallet, tone: 'info' },
  { name: 'consignments', icon: Truck, tone: 'warning' },
];

export function ContentsCard() {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="title" color="primary">
            {t('exports.contentsTitle')}
          </Text>
          <Text color="textSecondary">{t('exports.contentsMessage')}</Text>
        </Column>
        <Divider />
        {SHEET_GROUPS.map(({ name, icon, tone }) => (
          <Row key={name} gap="md">
            <IconAvatar icon={icon} tone={tone} />
            <Column gap="xxs" isFlexible>
              <Text variant="name">{t(`exports.contents.${name}.title`)}</Text>
              <Caption>{t(`exports.contents.${name}.caption`)}</Caption>
            </Column>
          </Row>
        ))}
      </Card>
      <Caption align="center">
        {t('exports.privacy', { hours: EXPORT_RETENTION_HOURS })}
      </Caption>
    </>
  );
}
