import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useApplicationQuery, useOnboardingQuery } from '../../api/onboarding';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/forms/fields';
import {
  ButtonRow,
  Footer,
  ScreenContent,
} from '../../components/layout/Screen';
import { useScreenBack } from '../../components/layout/useHardwareBack';
import { useKeyboardVisible } from '../../components/layout/useKeyboardVisible';
import { ErrorNotice, Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { StepIndicator } from '../../components/StepIndicator';
import { Caption, Text } from '../../components/Text';
import { ApplicationSummary } from './ApplicationSummary';
import { QueryScreen } from './QueryScreen';
import { FIELDS_BY_STEP } from './StepFields';
import { FORM_STEPS, useApplicationForm } from './useApplicationForm';

function ApplicationForm({ application, onboarding }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisible();
  const { providerName, rejectReason, rejectedSteps } = onboarding;
  const { form, step, openStep, incompleteSteps } = useApplicationForm(
    application,
    rejectedSteps,
  );
  const { submission } = form;
  const stepIndex = FORM_STEPS.indexOf(step);
  const StepFields = FIELDS_BY_STEP[step];
  const isRejectedStep =
    rejectedSteps.length > 0
      ? rejectedSteps.includes(step)
      : Boolean(rejectReason);
  const openPreviousStep = () => openStep(FORM_STEPS[stepIndex - 1]);
  useScreenBack(
    stepIndex > 0 && !submission.isRunning ? openPreviousStep : undefined,
  );
  return (
    <FormikProvider value={form}>
      {!isKeyboardVisible && (
        <StepIndicator
          steps={FORM_STEPS.map(name => ({
            label: t(`onboarding.steps.${name}.label`),
            isComplete: name !== 'review' && !incompleteSteps.includes(name),
          }))}
          currentIndex={stepIndex}
        />
      )}
      <ScreenContent key={step} gap="lg">
        <Column gap="xs">
          <Text role="heading" variant="heading" color="primary">
            {t(`onboarding.steps.${step}.title`)}
          </Text>
          <Text color="textSecondary">
            {t(`onboarding.steps.${step}.hint`)}
          </Text>
        </Column>
        {isRejectedStep && <Notice tone="warning" message={rejectReason} />}
        {StepFields ? (
          <StepFields />
        ) : (
          <ApplicationSummary
            application={application}
            onEdit={openStep}
            isDisabled={submission.isRunning}
          />
        )}
      </ScreenContent>
      <Footer>
        <ErrorNotice error={submission.error} />
        {form.touched.documents && !form.isValid && (
          <FieldError message={t('onboarding.checkFields')} />
        )}
        {step === 'review' && (
          <Caption>{t('onboarding.consent', { providerName })}</Caption>
        )}
        <ButtonRow>
          {stepIndex > 0 && (
            <Button
              label={t('onboarding.previous')}
              variant="secondary"
              isDisabled={submission.isRunning}
              onPress={openPreviousStep}
            />
          )}
          <Button
            label={
              step === 'review' ? t('onboarding.submit') : t('onboarding.next')
            }
            isBusy={submission.isRunning}
            onPress={submission.run}
          />
        </ButtonRow>
      </Footer>
    </FormikProvider>
  );
}

export function ApplicationFormScreen() {
  const { t } = useTranslation();
  const applicationQuery = useApplicationQuery();
  return (
    <QueryScreen title={t('onboarding.title')} query={useOnboardingQuery()}>
      {onboarding => (
        <QueryView query={applicationQuery}>
          {application => (
            <ApplicationForm
              application={application}
              onboarding={onboarding}
            />
          )}
        </QueryView>
      )}
    </QueryScreen>
  );
}
