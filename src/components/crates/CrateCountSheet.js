import { useTranslation } from 'react-i18next';
import { AmountPanel } from '../AmountPanel';
import { BarFontScale } from '../fontScale';
import { Keypad } from '../keypad/Keypad';
import { KeypadField } from '../keypad/KeypadField';
import { useKeypadFields } from '../keypad/useKeypadFields';
import { ErrorNotice, Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { Row } from '../Stack';
import { Caption } from '../Text';
import { useAsyncAction } from '../useAsyncAction';
import { CrateAvatar } from './CrateAvatar';

/**
 * Asks for a number of returned crates up to `maxCount`, and shows `calculateCents(count)` as it
 * is typed. Closes with the result of `saveCount`, which by default is the count itself.
 */
export function CrateCountSheet({
  maxCount,
  initialCount = maxCount,
  calculateCents,
  saveCount = count => count,
  hint,
  submitLabel,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const keypad = useKeypadFields({ count: String(initialCount) });
  const count = Number(keypad.texts.count);
  const isWithinLimit = count <= maxCount;
  const submission = useAsyncAction(async () =>
    onClose(await saveCount(count)),
  );
  return (
    <Sheet
      leading={<CrateAvatar />}
      onDismiss={() => !submission.isRunning && onClose()}
      footer={
        <Keypad
          onKey={key => keypad.pressKey(key, 0)}
          submitLabel={submitLabel}
          isBusy={submission.isRunning}
          onSubmit={() => isWithinLimit && submission.run()}
        />
      }
      {...sheetProps}
    >
      <BarFontScale>
        <ErrorNotice error={submission.error} />
        {children}
        <Row>
          <KeypadField
            label={t('crates.returnedCount')}
            {...keypad.getFieldProps('count')}
          />
        </Row>
        {isWithinLimit ? (
          <AmountPanel
            label={t('crates.depositCredited')}
            cents={calculateCents(count)}
          />
        ) : (
          <Notice
            tone="error"
            message={t('crates.countLimit', { count: maxCount })}
          />
        )}
        {Boolean(hint) && <Caption>{hint}</Caption>}
      </BarFontScale>
    </Sheet>
  );
}
