// Labelled controls, each bound by `name` to the enclosing form.
import { useField } from 'formik';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, Switch } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { ChoiceChips } from '../Chips';
import { Column, Row } from '../Stack';
import { Caption, Text } from '../Text';
import { Touchable } from '../Touchable';
import { Input, InputFrame } from './Input';

export function useFormField(name) {
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  return { value, setValue, errorText: touched ? error : undefined };
}

export function FieldError({ message }) {
  return message ? (
    <Caption role="alert" color="error">
      {message}
    </Caption>
  ) : null;
}

/** A label above `children`, and beneath them the error or else the hint. */
export function Field({ label, hint, errorText, children }) {
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={errorText} />
      {!errorText && Boolean(hint) && <Caption>{hint}</Caption>}
    </Column>
  );
}

export function TextField({ name, label, hint, ...props }) {
  const { value, setValue, errorText } = useFormField(name);
  return (
    <Field label={label} hint={hint} errorText={errorText}>
      <Input
        aria-label={label}
        value={value}
        onChangeText={setValue}
        isInvalid={Boolean(errorText)}
        {...props}
      />
    </Field>
  );
}

/** A decimal number, kept as a string while it is typed. `suffix` names its unit. */
export function NumberField({ suffix, ...props }) {
  return (
    <TextField
      inputMode="decimal"
      maxLength={16}
      trailing={suffix ? <Text color="textSecondary">{suffix}</Text> : null}
      {...props}
    />
  );
}

export function AmountField(props) {
  return (
    <NumberField
      placeholder="0.00"
      leading={<Text variant="name">¥</Text>}
      {...props}
    />
  );
}

export function ChoiceField({ name, label, hint, ...props }) {
  const { value, setValue, errorText } = useFormField(name);
  return (
    <Field label={label} hint={hint} errorText={errorText}>
      <ChoiceChips label={label} value={value} onChange={setValue} {...props} />
    </Field>
  );
}

/** Shows `valueLabel`. `pickValue` opens a sheet and resolves to the new value, or to undefined. */
export function PickerField({
  name,
  label,
  hint,
  placeholder,
  valueLabel,
  leading,
  pickValue,
}) {
  const { setValue, errorText } = useFormField(name);

  async function changeValue() {
    const value = await pickValue();
    if (value !== undefined) {
      setValue(value);
    }
  }

  return (
    <Field label={label} hint={hint} errorText={errorText}>
      <Touchable
        aria-label={`${label}: ${valueLabel ?? placeholder}`}
        onPress={changeValue}
      >
        <InputFrame isInvalid={Boolean(errorText)}>
          {leading}
          <Text
            variant="name"
            weight="regular"
            color={valueLabel ? 'text' : 'placeholder'}
            numberOfLines={3}
            style={styles.pickerText}
          >
            {valueLabel ?? placeholder}
          </Text>
          <ChevronDown size={sizes.icon} color={colors.textSecondary} />
        </InputFrame>
      </Touchable>
    </Field>
  );
}

export function SwitchField({ name, label, hint, isDisabled }) {
  const { value, setValue } = useFormField(name);
  return (
    <Row gap="lg" style={styles.switchRow}>
      <Column gap="xxs" isFlexible>
        <Text variant="label">{label}</Text>
        <Caption>{hint}</Caption>
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={setValue}
        disabled={isDisabled}
        trackColor={{ false: colors.chartMuted, true: colors.success }}
        thumbColor={colors.card}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pickerText: { flex: 1, marginVertical: spacing.sm },
  switchRow: { minHeight: sizes.target },
});
