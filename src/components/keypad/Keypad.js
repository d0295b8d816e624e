import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { memoizeControl } from '../memoizeControl';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DIGIT_KEYS = ['7', '8', '9', '4', '5', '6', '1', '2', '3', '0', '.'];

function Key({ label, width, rowSpan = 1, style, children, ...props }) {
  const keyHeight =
    useWindowDimensions().height < sizes.shortWindow ? sizes.target : sizes.key;
  return (
    <View
      style={[
        styles.cell,
        { width, height: (keyHeight + spacing.sm) * rowSpan },
      ]}
    >
      <Touchable aria-label={label} style={[styles.key, style]} {...props}>
        {children}
      </Touchable>
    </View>
  );
}

const CommandKey = memoizeControl(function CommandKeyContent({
  icon: Icon,
  ...props
}) {
  return (
    <Key style={styles.commandKey} {...props}>
      {Icon ? (
        <Icon size={sizes.iconLarge} color={colors.primary} />
      ) : (
        <Text variant="name" color="primary" align="center">
          {props.label}
        </Text>
      )}
    </Key>
  );
});

const DigitKeys = memoizeControl(function DigitKeysContent({ onKey }) {
  const { t } = useTranslation();
  return (
    <View style={styles.digits}>
      {DIGIT_KEYS.map(key => (
        <Key
          key={key}
          label={key === '.' ? t('common.decimalPoint') : key}
          width={key === '0' ? '66.66%' : '33.33%'}
          onPress={() => onKey(key)}
        >
          <Text variant="heading" weight="medium">
            {key}
          </Text>
        </Key>
      ))}
    </View>
  );
});

/**
 * Calls `onKey` with a digit, `.`, `backspace` or `clear`. `command` (`{ label, icon, onPress }`)
 * replaces the Clear key; a long press on Backspace clears too.
 */
export function Keypad({ onKey, command, submitLabel, onSubmit, isBusy }) {
  const { t } = useTranslation();
  return (
    <View style={styles.keypad}>
      <DigitKeys onKey={onKey} />
      <View style={styles.commands}>
        <CommandKey
          label={t('common.backspace')}
          icon={Delete}
          onPress={() => onKey('backspace')}
          onLongPress={() => onKey('clear')}
        />
        <CommandKey
          label={t('common.clear')}
          onPress={() => onKey('clear')}
          {...command}
        />
        <Key
          label={submitLabel}
          rowSpan={2}
          isDisabled={isBusy}
          onPress={onSubmit}
          style={styles.submitKey}
        >
          {isBusy ? (
            <ActivityIndicator color={colors.textInverse} aria-hidden />
          ) : (
            <Text
              variant="name"
              weight="bold"
              color="textInverse"
              align="center"
            >
              {submitLabel}
            </Text>
          )}
        </Key>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', margin: -spacing.xs },
  digits: { flex: 3, flexDirection: 'row', flexWrap: 'wrap' },
  commands: { flex: 1 },
  cell: { padding: spacing.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  commandKey: {
    backgroundColor: colors.controlBorder,
    borderColor: colors.controlBorder,
  },
  submitKey: {
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
});
