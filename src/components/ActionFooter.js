import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { Footer } from './layout/Screen';
import { showError } from './overlays/Dialog';
import { Row } from './Stack';
import { useAsyncAction } from './useAsyncAction';

function AsyncButton({ onPress, ...props }) {
  const action = useAsyncAction(onPress, { onError: showError });
  return (
    <Button isDisabled={action.isRunning} onPress={action.run} {...props} />
  );
}

/** A footer of buttons after the optional `leading` one. `actions` holds `Button` props, whose `onPress` may be async. */
export function ActionFooter({ leading, actions }) {
  return (
    <Footer>
      <Row>
        {Boolean(leading) && <View style={styles.flexible}>{leading}</View>}
        {actions.map(action => (
          <AsyncButton
            key={action.label}
            style={[styles.flexible, styles.compact]}
            {...action}
          />
        ))}
      </Row>
    </Footer>
  );
}

// Each button's width follows its label, because equal widths wrap the longer label at 320 wide.
const styles = StyleSheet.create({
  flexible: { flexGrow: 1, flexShrink: 1 },
  compact: { paddingHorizontal: spacing.xs },
});
