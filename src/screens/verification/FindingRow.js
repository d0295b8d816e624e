import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../../components/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { Caption } from '../../components/Text';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';

const ROUTES_BY_RECORD_TYPE = {
  order: orderId => ['OrderDetail', { orderId }],
  settlement: settlementId => ['SettlementDetail', { settlementId }],
};

export function FindingRow({ finding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const { failure, recordType, recordId, recordedAt, sequenceNumber } = finding;
  const isDeleted = failure.endsWith('_deleted');
  const createRoute = isDeleted ? undefined : ROUTES_BY_RECORD_TYPE[recordType];
  const name = finding.number ?? t('verification.entry', { sequenceNumber });
  return (
    <ListRow
      leading={<IconAvatar icon={isDeleted ? FileX : FilePen} tone="error" />}
      title={
        failure === 'revision_deleted'
          ? t('verification.run.gapBefore', { name })
          : name
      }
      caption={t(`verification.findings.${failure}`)}
      badge={
        recordedAt && (
          <Caption>
            {t('verification.run.signedAt', {
              time: formatInstant(recordedAt, business),
            })}
          </Caption>
        )
      }
      onPress={
        createRoute && (() => navigation.navigate(...createRoute(recordId)))
      }
      hasChevron={Boolean(createRoute)}
    />
  );
}
