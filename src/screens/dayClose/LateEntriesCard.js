import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLateEntriesQuery } from '../../api/dayCloses';
import { TextButton } from '../../components/Button';
import { Card, CardBody, Divider } from '../../components/Card';
import { StatementRow } from '../../components/finance/AccountEntryRow';
import { QueryView } from '../../components/QueryView';
import { CardHeading } from '../../components/Tabs';
import { Caption } from '../../components/Text';

const COLLAPSED_ROW_COUNT = 5;

export function LateEntriesCard({
  dayClose: { id, lateEntryCount, pendingEntries },
}) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  return (
    <Card isPadded={false}>
      <CardHeading
        title={t('dayClose.lateRecords')}
        accessory={
          lateEntryCount > rowCount && (
            <TextButton
              label={t('common.seeAll')}
              onPress={() => setRowCount(Infinity)}
            />
          )
        }
      />
      <QueryView query={useLateEntriesQuery(id)} isInline>
        {entries =>
          [...pendingEntries, ...entries]
            .slice(0, rowCount)
            .map(entry => <StatementRow key={entry.id} entry={entry} />)
        }
      </QueryView>
      <Divider isInset />
      <CardBody>
        <Caption>{t('dayClose.lateHint')}</Caption>
      </CardBody>
    </Card>
  );
}
