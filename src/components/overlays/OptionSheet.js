import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme';
import { joinCaption } from '../../utils/formatNames';
import { IconAvatar } from '../Avatar';
import { RowCard } from '../Card';
import { ListRow } from '../lists/ListRow';
import { openOverlay } from './overlayStore';
import { Sheet } from './Sheet';

function OptionSheet({ title, options, value, isChoice, onClose }) {
  return (
    <Sheet title={title} onDismiss={onClose}>
      <RowCard role={isChoice ? 'radiogroup' : undefined}>
        {options.filter(Boolean).map(option => (
          <ListRow
            key={option.key ?? option.label}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? option.value === value : undefined}
            aria-label={joinCaption(option.label, option.caption)}
            leading={
              option.icon && (
                <IconAvatar icon={option.icon} tone={option.tone} />
              )
            }
            title={option.label}
            caption={option.caption}
            onPress={() => onClose(option)}
            style={styles.option}
          >
            {isChoice && option.value === value && (
              <Check size={sizes.icon} color={colors.info} />
            )}
          </ListRow>
        ))}
      </RowCard>
    </Sheet>
  );
}

/** Offers `options` (`{ value, label, caption }`). Resolves to the chosen option, if any. */
export function pickOption({ title, options, value }) {
  return openOverlay(OptionSheet, { title, options, value, isChoice: true });
}

/** Offers `actions` (`{ label, caption, icon, tone, onPress }`) and runs the chosen one. */
export async function showActionMenu({ title, actions }) {
  const action = await openOverlay(OptionSheet, { title, options: actions });
  action?.onPress();
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.header },
});
