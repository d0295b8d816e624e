import { ONBOARDING_STEPS } from '@dawnstall/domain/onboarding';
import Check from 'lucide-react-native/icons/check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { Illustration } from '../../assets/Illustration';
import { Badge } from '../../components/Badge';
import { Card, RowCard } from '../../components/Card';
import { SectionHeading } from '../../components/lists/ListRow';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { colors, sizes } from '../../theme';
import { StepRow } from './StepRow';

export function DraftOverview({
  onboarding: { providerName, incompleteSteps },
}) {
  const { t } = useTranslation();
  const totalCount = ONBOARDING_STEPS.length;
  return (
    <>
      <Card>
        <Row gap="md">
          <Column isFlexible>
            <Text role="heading" variant="heading" color="primary">
              {t('onboarding.introTitle')}
            </Text>
          </Column>
          <Illustration name="stall" size={sizes.illustrationSmall} />
        </Row>
        <Text color="textSecondary">
          {t('onboarding.introMessage', { providerName })}
        </Text>
      </Card>
      <SectionHeading title={t('onboarding.checklist')}>
        <Caption>
          {t('onboarding.progress', {
            completeCount: totalCount - incompleteSteps.length,
            totalCount,
          })}
        </Caption>
      </SectionHeading>
      <RowCard>
        {ONBOARDING_STEPS.map(step => (
          <StepRow
            key={step}
            step={step}
            caption={t(`onboarding.steps.${step}.summary`)}
          >
            {!incompleteSteps.includes(step) && (
              <Badge
                label={t('onboarding.stepComplete')}
                icon={Check}
                tone="success"
              />
            )}
          </StepRow>
        ))}
      </RowCard>
      <Row>
        <LockKeyhole size={sizes.iconSmall} color={colors.neutral} />
        <Column isFlexible>
          <Caption>{t('onboarding.privacy')}</Caption>
        </Column>
      </Row>
    </>
  );
}
