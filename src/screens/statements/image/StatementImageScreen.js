import { sumBy } from 'es-toolkit';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStatementQuery } from '../../../api/statements';
import { Button } from '../../../components/Button';
import { CardBody } from '../../../components/Card';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { useShareAction } from '../../../components/sharing/useShareAction';
import { Tabs } from '../../../components/Tabs';
import { useServices } from '../../../services/ServicesContext';
import { countEntryDetails } from '../formatEntries';
import { ShareFooter } from '../ShareFooter';
import { StatementImage } from './StatementImage';

const LAYOUTS = ['itemised', 'summary'];
// Entries and their details. More rows make the image over ten times as tall as it is wide.
const MAX_ITEMISED_ROW_COUNT = 100;

function canItemise({ entries, nextCursor }) {
  return (
    !nextCursor &&
    entries.length + sumBy(entries, countEntryDetails) <= MAX_ITEMISED_ROW_COUNT
  );
}

function ImagePreview({ request, statement }) {
  const { t } = useTranslation();
  const { screenCapture, sharing } = useServices();
  const imageRef = useRef(null);
  const [layout, setLayout] = useState('itemised');
  const isTooLong = !canItemise(statement);
  const action = useShareAction(async () =>
    sharing.shareImage({
      title: t('statements.title'),
      dataUri: await screenCapture.captureView(imageRef.current),
    }),
  );
  return (
    <>
      {isTooLong && (
        <CardBody>
          <Notice message={t('statements.summarised')} />
        </CardBody>
      )}
      {!isTooLong && statement.entryCount > 0 && (
        <Tabs
          options={LAYOUTS.map(value => ({
            value,
            label: t(`statements.layouts.${value}`),
          }))}
          value={layout}
          onChange={setLayout}
        />
      )}
      <ScrollView>
        <StatementImage
          ref={imageRef}
          statement={statement}
          isItemised={layout === 'itemised' && !isTooLong}
        />
      </ScrollView>
      <ShareFooter request={request} statement={statement}>
        <Button
          label={t('statements.sendImage')}
          icon={Share2}
          isBusy={action.isRunning}
          onPress={action.run}
        />
      </ShareFooter>
    </>
  );
}

export function StatementImageScreen({ route: { params: request } }) {
  const { t } = useTranslation();
  const query = useStatementQuery(request);
  return (
    <Screen>
      <StackHeader title={t('statements.preview')} />
      <SyncBanner />
      <QueryView query={query}>
        {statement => <ImagePreview request={request} statement={statement} />}
      </QueryView>
    </Screen>
  );
}
