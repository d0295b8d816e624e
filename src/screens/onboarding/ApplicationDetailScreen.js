import { useTranslation } from 'react-i18next';
import { useApplicationQuery } from '../../api/onboarding';
import { ScreenContent } from '../../components/layout/Screen';
import { ApplicationSummary } from './ApplicationSummary';
import { QueryScreen } from './QueryScreen';

export function ApplicationDetailScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('onboarding.submittedDetails')}
      query={useApplicationQuery()}
    >
      {application => (
        <ScreenContent>
          <ApplicationSummary application={application} />
        </ScreenContent>
      )}
    </QueryScreen>
  );
}
