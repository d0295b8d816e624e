import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller } from '../../components/Chips';

/** A scrolling choice among `options` (`{ value, label }`) and All, whose value is undefined. */
export function FilterChips({ options, value, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      {[{ label: t('common.all') }, ...options].map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          isSelected={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScroller>
  );
}
