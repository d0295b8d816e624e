import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createSettlement,
  useConsignmentQuery,
  useSettlementPreviewQuery,
} from '../../../api/consignments';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { formatConsignmentName } from '../../../components/consignments/consignedProducts';
import { CounterpartyBar } from '../../../components/counterparties/CounterpartyBar';
import { useRecordId } from '../../../components/forms/useForm';
import {
  Footer,
  Screen,
  ScreenContent,
} from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { showToast } from '../../../components/overlays/Toast';
import { QueryView } from '../../../components/QueryView';
import { Caption } from '../../../components/Text';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { AmountCard } from '../AmountCard';
import { LotCard } from '../LotProgress';
import { formatSettlementTitle, listSettlementRows } from './formatSettlement';

function SettlementPreview({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useRecordId();
  // Posting refetches the preview, which must not change beneath the busy button.
  const [postedPreview, setPostedPreview] = useState(null);
  const preview = postedPreview ?? query.data;
  const { consignmentId, counterpartyName, figuresHash, changes, lots } =
    preview;
  const unsyncedCount = useConsignmentQuery(consignmentId).data?.unsyncedCount;

  async function postSettlement() {
    setPostedPreview(preview);
    try {
      await createSettlement(consignmentId, { id, figuresHash });
    } catch (error) {
      if (error.code === 'settlement_changed') {
        await query.refetch();
        setPostedPreview(null);
      }
      throw error;
    }
    showToast(t('consignments.settlement.posted'));
    navigation.replace('SettlementDetail', { settlementId: id });
  }

  const submission = useAsyncAction(postSettlement);
  return (
    <>
      <CounterpartyBar
        name={counterpartyName}
        note={formatConsignmentName(preview)}
      />
      <ScreenContent>
        {unsyncedCount > 0 && (
          <Notice
            tone="warning"
            message={t('consignments.settlement.unsynced', {
              count: unsyncedCount,
            })}
          />
        )}
        <AmountCard
          role="consignee"
          amountCents={changes.amountCents}
          rows={listSettlementRows(preview)}
          badge={
            preview.settlementIndex > 0 && (
              <Badge tone="info" label={formatSettlementTitle(preview)} />
            )
          }
        />
        {lots.map(lot => (
          <LotCard key={lot.id} lot={lot} isClosed />
        ))}
      </ScreenContent>
      <Footer>
        <ErrorNotice error={submission.error} />
        {!submission.error && (
          <Caption align="center">
            {t('consignments.settlement.postHint')}
          </Caption>
        )}
        <Button
          label={t('consignments.settlement.post')}
          isBusy={submission.isRunning}
          onPress={submission.run}
        />
      </Footer>
    </>
  );
}

export function SettlementFormScreen({ route }) {
  const { t } = useTranslation();
  const query = useSettlementPreviewQuery(route.params.consignmentId);
  return (
    <Screen>
      <StackHeader title={t('consignments.settlement.previewTitle')} />
      <QueryView query={query}>
        {() => <SettlementPreview query={query} />}
      </QueryView>
    </Screen>
  );
}
