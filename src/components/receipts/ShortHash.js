import { Text } from '../Text';

/** Shows enough of `hash` to compare it with a printed receipt. */
export function ShortHash({ hash }) {
  return (
    <Text variant="code" color="textSecondary">
      {`${hash.slice(0, 8)}…${hash.slice(-8)}`}
    </Text>
  );
}
