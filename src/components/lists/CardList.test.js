// FlashList's Jest setup mocks these.
import {
  measureFirstChildLayout,
  measureParentSize,
} from '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
import { render, screen } from '@testing-library/react-native';
import { range, without } from 'es-toolkit';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Text } from '../Text';
import { CardList } from './CardList';

const METRICS = {
  frame: { x: 0, y: 0, width: 400, height: 900 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function NumberList({ ids }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <CardList
        sections={[{ items: ids.map(id => ({ id })) }]}
        renderItem={({ id }) => <Text>{id}</Text>}
      />
    </SafeAreaProvider>
  );
}

function setViewportHeight(height) {
  for (const measureView of [measureParentSize, measureFirstChildLayout]) {
    measureView.mockReturnValue({ ...METRICS.frame, height });
  }
}

test('logs no render error when a search shortens it above the keyboard', async () => {
  const logError = jest.spyOn(console, 'error');
  await render(<NumberList ids={range(28)} />);
  await screen.findByText('13');
  setViewportHeight(500);
  await screen.rerender(<NumberList ids={range(28)} />);

  await screen.rerender(<NumberList ids={without(range(18), 4, 7, 14, 15)} />);

  expect(logError).not.toHaveBeenCalled();
});
