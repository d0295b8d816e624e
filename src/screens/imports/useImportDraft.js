import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { createImport, previewImport } from '../../api/imports';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../services/ServicesContext';

function serializeLayout({ sheetNames, headerRowNumber, columns }) {
  return JSON.stringify([
    sheetNames,
    headerRowNumber,
    columns.map(({ index, header }) => [index, header]),
  ]);
}

/**
 * Holds an import from the choice of a file to its result. `draft` is the file and options that
 * produced its `preview`, so a failed change leaves all three as they were.
 */
export function useImportDraft() {
  const { documents } = useServices();
  const [step, setStep] = useState('file');
  const [draft, setDraft] = useState(null);
  const [result, setResult] = useState(null);
  const { run, isRunning, error } = useAsyncAction((action, argument) =>
    action(argument),
  );

  async function loadDraft(request) {
    setDraft({
      ...request,
      id: createUuid(),
      preview: await previewImport(request),
    });
  }

  /** A corrected file with the same layout keeps the user's choices. */
  async function chooseFile(kind) {
    const spreadsheet = await documents.pickSpreadsheet();
    if (!spreadsheet) {
      return;
    }
    const request = { ...spreadsheet, kind, options: {} };
    const preview = await previewImport(request);
    const layout = serializeLayout(preview);
    const isCorrection = step === 'rows' && layout === draft.layout;
    if (isCorrection && Object.keys(draft.options).length > 0) {
      await loadDraft({ ...draft, ...spreadsheet });
    } else {
      setDraft({ ...request, id: createUuid(), preview, layout });
    }
    setStep(isCorrection ? 'rows' : 'columns');
  }

  return {
    step,
    draft,
    result,
    error,
    isBusy: isRunning,
    openStep: name => run(setStep, name),
    chooseFile: kind => run(chooseFile, kind),
    changeOptions: changes =>
      run(loadDraft, { ...draft, options: { ...draft.options, ...changes } }),
    submitDraft: () => run(async () => setResult(await createImport(draft))),
    resetDraft() {
      setStep('file');
      setDraft(null);
      setResult(null);
    },
  };
}
