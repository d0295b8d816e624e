import { act, fireEvent, screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { createFakeServices } from '../../../test/fakeServices';
import {
  PHONE_METRICS,
  pressButton,
  renderApp,
  selectTab,
} from '../../../test/renderApp';
import { showToast } from './Toast';

const TAB_BAR_HEIGHT = 84;

async function renderMeasuredTabBar() {
  await renderApp(createFakeServices(await createHttpBusiness()));
  await selectTab('Me');
  await fireEvent(screen.getByRole('tab', { name: 'Me' }).parent, 'layout', {
    nativeEvent: { layout: { height: TAB_BAR_HEIGHT } },
  });
}

async function findNewToast() {
  await act(() => showToast('Saved'));
  return screen.findByTestId('toast');
}

test('shows a toast above the tab bar', async () => {
  await renderMeasuredTabBar();

  expect(await findNewToast()).toHaveStyle({
    marginBottom: TAB_BAR_HEIGHT,
  });
});

test('shows a toast above the home bar when a screen covers the tab bar', async () => {
  await renderMeasuredTabBar();

  await pressButton('Reports');

  expect(await findNewToast()).toHaveStyle({
    marginBottom: PHONE_METRICS.insets.bottom,
  });
});

test('lets touches through a toast without an action', async () => {
  await renderMeasuredTabBar();

  expect(await findNewToast()).toHaveStyle({ pointerEvents: 'none' });
});
