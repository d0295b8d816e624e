import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { colors, sizes } from '../../theme';
import { IconAvatar } from '../Avatar';
import { RowCard } from '../Card';
import { ListRow } from '../lists/ListRow';
import { Field, useFormField } from './fields';

export function RadioRow({ title, isChecked, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isChecked}
      aria-label={title}
      title={title}
      {...props}
    >
      {isChecked ? (
        <CircleCheck size={sizes.iconLarge} color={colors.info} />
      ) : (
        <Circle size={sizes.iconLarge} color={colors.chartMuted} />
      )}
    </ListRow>
  );
}

/** One choice among `options` (`{ value, label, caption, avatar }`) that each need explaining. */
export function RadioCardField({ name, label, options }) {
  const { value, setValue } = useFormField(name);
  return (
    <Field label={label}>
      <RowCard role="radiogroup" aria-label={label}>
        {options.map(option => (
          <RadioRow
            key={option.value}
            isChecked={option.value === value}
            leading={<IconAvatar {...option.avatar} />}
            title={option.label}
            caption={option.caption}
            onPress={() => setValue(option.value)}
          />
        ))}
      </RowCard>
    </Field>
  );
}
