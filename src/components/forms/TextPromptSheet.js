import { z } from 'zod';
import { TextField } from './fields';
import { FormSheet } from './FormLayouts';
import { createTextSchema } from './schemas';
import { useForm } from './useForm';

/** Asks for one line of text, and closes with it once the optional `saveText` has succeeded. */
export function TextPromptSheet({
  label,
  initialText = '',
  maxLength,
  saveText,
  onClose,
  ...sheetProps
}) {
  const form = useForm({
    initialValues: { text: initialText },
    schema: z.object({ text: createTextSchema({ maxLength }) }),
    async onSubmit({ text }) {
      await saveText?.(text);
      onClose(text);
    },
  });
  return (
    <FormSheet form={form} onClose={onClose} {...sheetProps}>
      <TextField
        name="text"
        label={label}
        autoFocus
        onSubmitEditing={() => form.submission.run()}
      />
    </FormSheet>
  );
}
