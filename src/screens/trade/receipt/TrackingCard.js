import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { colors } from '../../../theme';

/** Chooses whether a purchase makes its off-inventory products stocked ones. */
export function TrackingCard({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="lg">
        <Column gap="xxs" isFlexible>
          <Text>{t('purchases.startTracking')}</Text>
          <Caption>
            {value ? t('purchases.trackingOn') : t('purchases.trackingOff')}
          </Caption>
        </Column>
        <Switch
          aria-label={t('purchases.startTracking')}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.chartMuted, true: colors.success }}
          thumbColor={colors.card}
        />
      </Row>
    </Card>
  );
}
