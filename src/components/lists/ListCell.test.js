import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from '../Text';
import { ListCell } from './ListCell';

function NameList({ names }) {
  return (
    <FlashList
      data={names}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={ListCell}
    />
  );
}

test('ignores a layout event that arrives after its row is removed', async () => {
  await render(<NameList names={['Tomato', 'Leek']} />);
  const { onLayout } = (await screen.findByText('Leek')).parent.props;

  await screen.rerender(<NameList names={['Tomato']} />);

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 0, height: 0 } } }),
  ).not.toThrow();
});
