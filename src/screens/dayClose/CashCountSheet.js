import { MONEY_DECIMAL_PLACES } from '@dawnstall/domain/money';
import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { createDayClose, useDayClosePreviewQuery } from '../../api/dayCloses';
import { refreshQueries } from '../../api/queryClient';
import { tryParse } from '../../components/forms/schemas';
import { confirmDiscard } from '../../components/forms/useDiscardGuard';
import { Keypad } from '../../components/keypad/Keypad';
import { KeypadField } from '../../components/keypad/KeypadField';
import { useKeypadFields } from '../../components/keypad/useKeypadFields';
import { ErrorNotice, Notice } from '../../components/Notice';
import { openOverlay } from '../../components/overlays/overlayStore';
import { Sheet } from '../../components/overlays/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { useAsyncAction } from '../../components/useAsyncAction';
import { formatAmount, trimDecimal } from '../../utils/formatNumbers';
import {
  BANKNOTE_CENTS,
  calculateCountedCents,
  FIELD_NAMES_BY_MODE,
} from './cashCount';
import { DifferencePanel } from './DifferencePanel';
import { DifferenceSheet } from './DifferenceSheet';

const FIELDS_PER_ROW = 3;
const EMPTY_TEXTS = Object.fromEntries(
  Object.values(FIELD_NAMES_BY_MODE)
    .flat()
    .map(name => [name, '']),
);

function CountFields({ keypad, fieldNames }) {
  const { t } = useTranslation();
  const formatLabel = name =>
    name in BANKNOTE_CENTS
      ? t('dayClose.fields.banknotes', {
          amount: trimDecimal(formatAmount(BANKNOTE_CENTS[name])),
        })
      : t(`dayClose.fields.${name}`);
  return chunk(fieldNames, FIELDS_PER_ROW).map(names => (
    <Row key={names[0]}>
      {names.map(name => (
        <KeypadField
          key={name}
          label={formatLabel(name)}
          {...keypad.getFieldProps(name)}
        />
      ))}
    </Row>
  ));
}

function CashChangeNotice({ changeCents }) {
  const { t } = useTranslation();
  const messageKey =
    changeCents > 0 ? 'dayClose.cashAdded' : 'dayClose.cashRemoved';
  return changeCents === 0 ? null : (
    <Notice
      tone="warning"
      message={t(messageKey, { amount: formatAmount(Math.abs(changeCents)) })}
    />
  );
}

/** Takes the count as a total or by banknote, and closes with the saved day close. */
export function CashCountSheet({ initialPreview, onClose }) {
  const { t } = useTranslation();
  const [id] = useState(createUuid);
  const [mode, setMode] = useState('total');
  const [note, setNote] = useState();
  // Saving refetches the preview, which must not look like cash that moved during the count.
  const [submittedPreview, setSubmittedPreview] = useState(null);
  const livePreview = useDayClosePreviewQuery().data ?? initialPreview;
  const { expectedCents, syncedCents } = submittedPreview ?? livePreview;
  const keypad = useKeypadFields(EMPTY_TEXTS);
  const { value: countedCents, errorText } = tryParse(() =>
    calculateCountedCents(keypad.texts, mode),
  );
  const fieldNames = FIELD_NAMES_BY_MODE[mode];
  const nextFieldName = fieldNames[fieldNames.indexOf(keypad.activeName) + 1];

  const submission = useAsyncAction(async () => {
    const confirmation =
      countedCents !== undefined && (await confirmDifference());
    if (!confirmation) {
      return;
    }
    setNote(confirmation.note);
    setSubmittedPreview(livePreview);
    try {
      onClose(
        await createDayClose({
          id,
          countedCents,
          expectedCents: syncedCents,
          note: confirmation.note,
        }),
      );
    } catch (error) {
      setSubmittedPreview(null);
      if (error.code === 'expected_cash_changed') {
        await refreshQueries();
      }
      throw error;
    }
  });

  function confirmDifference() {
    return countedCents === expectedCents
      ? {}
      : openOverlay(DifferenceSheet, {
          expectedCents,
          countedCents,
          initialNote: note,
        });
  }

  function changeMode(nextMode) {
    setMode(nextMode);
    keypad.focusField(FIELD_NAMES_BY_MODE[nextMode][0]);
  }

  async function dismissSheet() {
    if (countedCents === undefined || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('dayClose.counted')}
      caption={formatAmount(countedCents ?? 0)}
      accessory={
        <SegmentedControl
          label={t('dayClose.countMode')}
          options={Object.keys(FIELD_NAMES_BY_MODE).map(value => ({
            value,
            label: t(`dayClose.modes.${value}`),
          }))}
          value={mode}
          onChange={changeMode}
        />
      }
      onDismiss={dismissSheet}
      footer={
        <Keypad
          onKey={key =>
            keypad.pressKey(
              key,
              keypad.activeName in BANKNOTE_CENTS ? 0 : MONEY_DECIMAL_PLACES,
            )
          }
          submitLabel={nextFieldName ? t('common.next') : t('dayClose.submit')}
          onSubmit={
            nextFieldName
              ? () => keypad.focusField(nextFieldName)
              : submission.run
          }
          isBusy={submission.isRunning}
        />
      }
    >
      <CashChangeNotice
        changeCents={expectedCents - initialPreview.expectedCents}
      />
      <ErrorNotice error={submission.error} />
      <CountFields keypad={keypad} fieldNames={fieldNames} />
      {errorText ? (
        <Notice tone="error" message={errorText} />
      ) : (
        <DifferencePanel
          expectedCents={expectedCents}
          countedCents={countedCents}
        />
      )}
    </Sheet>
  );
}
