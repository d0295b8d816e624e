import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Footer, Screen, ScreenContent } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { ErrorNotice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { Column } from '../Stack';
import { Caption } from '../Text';
import { confirmDiscard, useDiscardGuard } from './useDiscardGuard';

function SubmitControls({ submission, label, isDisabled }) {
  return (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        label={label}
        isBusy={submission.isRunning}
        isDisabled={isDisabled}
        onPress={submission.run}
      />
    </>
  );
}

/** Explains a failed submit beside its button, because the invalid field may be out of view. */
function ValidationSummary({ form: { errors, submitCount, submission } }) {
  const { t } = useTranslation();
  const errorCount = Object.keys(errors).length;
  return submitCount > 0 && errorCount > 0 && !submission.error ? (
    <Caption color="error" align="center">
      {t('common.invalidFields', { count: errorCount })}
    </Caption>
  ) : null;
}

/** A screen for a `useForm` form. `isLeaving` lets an action other than submit close it unasked. */
export function FormScreen({
  form,
  title,
  submitLabel,
  isSubmitDisabled,
  headerActions,
  subheader,
  onBack,
  isLeaving,
  children,
}) {
  useDiscardGuard(form.dirty && !form.submission.isRunning && !isLeaving);
  return (
    <FormikProvider value={form}>
      <Screen>
        <StackHeader title={title} onBack={onBack}>
          {headerActions}
        </StackHeader>
        {subheader}
        <ScreenContent gap="lg">{children}</ScreenContent>
        <Footer>
          <ValidationSummary form={form} />
          <SubmitControls
            submission={form.submission}
            label={submitLabel}
            isDisabled={isSubmitDisabled}
          />
        </Footer>
      </Screen>
    </FormikProvider>
  );
}

/** A bottom sheet for a short `useForm` form. */
export function FormSheet({
  form,
  submitLabel,
  onClose,
  children,
  ...sheetProps
}) {
  async function dismissSheet() {
    if (
      !form.submission.isRunning &&
      (!form.dirty || (await confirmDiscard()))
    ) {
      onClose();
    }
  }
  return (
    <FormikProvider value={form}>
      <Sheet
        onDismiss={dismissSheet}
        footer={
          <SubmitControls submission={form.submission} label={submitLabel} />
        }
        {...sheetProps}
      >
        <Column gap="lg">{children}</Column>
      </Sheet>
    </FormikProvider>
  );
}
