import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Notice } from '../../components/Notice';
import { StepIndicator } from '../../components/StepIndicator';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { RowsStep } from './RowsStep';
import { useImportDraft } from './useImportDraft';

const STEPS = { file: FileStep, columns: ColumnsStep, rows: RowsStep };
const STEP_NAMES = Object.keys(STEPS);

function ImportResult({
  result: { kind, createdCount, existingCount },
  onContinue,
  onDone,
}) {
  const { t } = useTranslation();
  const otherKind = kind === 'products' ? 'counterparties' : 'products';
  return (
    <>
      <ScreenContent>
        <EmptyState
          illustration="synced"
          title={t(`imports.kinds.${kind}.imported`, { count: createdCount })}
          message={t(`imports.kinds.${kind}.importedMessage`)}
        />
        {existingCount > 0 && (
          <Notice
            message={t('imports.existingUnchanged', { count: existingCount })}
          />
        )}
      </ScreenContent>
      <Footer>
        <Button
          variant="secondary"
          label={t(`imports.kinds.${otherKind}.next`)}
          onPress={() => onContinue(otherKind)}
        />
        <Button label={t('imports.finish')} onPress={onDone} />
      </Footer>
    </>
  );
}

/** The optional `kind` param preselects `products` or `counterparties`. */
export function ImportFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(route.params?.kind ?? 'products');
  const form = useImportDraft();
  const stepIndex = STEP_NAMES.indexOf(form.step);
  const Step = STEPS[form.step];
  // Back returns to the previous step, except that it always leaves a request that is taking long.
  usePreventRemove(stepIndex > 0 && !form.result && !form.isBusy, () =>
    form.openStep(STEP_NAMES[stepIndex - 1]),
  );

  function startImport(nextKind) {
    setKind(nextKind);
    form.resetDraft();
  }

  return (
    <Screen>
      <StackHeader title={t('imports.title')} />
      {form.result ? (
        <ImportResult
          result={form.result}
          onContinue={startImport}
          onDone={navigation.goBack}
        />
      ) : (
        <>
          <StepIndicator
            steps={STEP_NAMES.map((name, index) => ({
              label: t(`imports.steps.${name}`),
              isComplete: index < stepIndex,
            }))}
            currentIndex={stepIndex}
          />
          <Step form={form} kind={kind} onChangeKind={setKind} />
        </>
      )}
    </Screen>
  );
}
