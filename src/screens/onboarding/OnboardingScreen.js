import { isOnboardingEditable } from '@dawnstall/domain/onboarding';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useOnboardingQuery } from '../../api/onboarding';
import { IconAvatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footer, ScreenContent } from '../../components/layout/Screen';
import { ListRow, SectionHeading } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../store/connection';
import { DraftOverview } from './DraftOverview';
import { QueryScreen } from './QueryScreen';
import { StatusCard } from './StatusCard';
import { StatusTimeline } from './StatusTimeline';
import { StepRow } from './StepRow';

function ReviewOverview({ onboarding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StatusCard onboarding={onboarding} />
      {onboarding.rejectedSteps.length > 0 && (
        <RowCard>
          {onboarding.rejectedSteps.map(step => (
            <StepRow key={step} step={step}>
              <Badge label={t('onboarding.needsCorrection')} tone="warning" />
            </StepRow>
          ))}
        </RowCard>
      )}
      <SectionHeading title={t('onboarding.timeline')} />
      <StatusTimeline onboarding={onboarding} />
      {!isOnboardingEditable(onboarding.status) && (
        <RowCard>
          <ListRow
            leading={<IconAvatar icon={FileText} />}
            title={t('onboarding.submittedDetails')}
            hasChevron
            onPress={() => navigation.navigate('OnboardingDetail')}
          />
        </RowCard>
      )}
    </>
  );
}

function FormFooter({ onboarding: { status, documents } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const draftLabel =
    documents.length > 0 ? t('onboarding.resume') : t('onboarding.start');
  return (
    <Footer>
      {!isOnline && (
        <Notice tone="warning" message={t('errors.connection_failed')} />
      )}
      <Button
        label={status === 'rejected' ? t('onboarding.resubmit') : draftLabel}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('OnboardingForm')}
      />
    </Footer>
  );
}

function OnboardingContent({ onboarding }) {
  const { t } = useTranslation();
  const isEditable = isOnboardingEditable(onboarding.status);
  const Overview =
    onboarding.status === 'draft' ? DraftOverview : ReviewOverview;
  if (isEditable && !onboarding.providerName) {
    return (
      <ScreenContent canRefresh>
        <EmptyState
          illustration="locked"
          title={t('onboarding.unavailableTitle')}
          message={t('onboarding.unavailableMessage')}
        />
      </ScreenContent>
    );
  }
  return (
    <>
      <ScreenContent canRefresh>
        <Overview onboarding={onboarding} />
      </ScreenContent>
      {isEditable && <FormFooter onboarding={onboarding} />}
    </>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('onboarding.title')} query={useOnboardingQuery()}>
      {onboarding => <OnboardingContent onboarding={onboarding} />}
    </QueryScreen>
  );
}
