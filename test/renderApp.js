import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createLabelPattern } from './controlNames.mjs';

export const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, right: 0, bottom: 34, left: 0 },
};

/** Starts the whole app on `services`, against the real server. */
export function renderApp(services) {
  return render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
}

/** Ends the app and starts it again on the same phone. */
export async function restartApp(services) {
  await screen.unmount();
  await renderApp(services);
}

// An element can unmount before its `find` query resolves, and would then ignore the event. So
// these functions query it again in the tick that fires the event, and keep waiting if it is gone.
export async function pressControl(role, name) {
  const options = { name: createLabelPattern(name), disabled: false };
  await screen.findAllByRole(role, options);
  const [control] = screen.queryAllByRole(role, options);
  await (control ? fireEvent.press(control) : pressControl(role, name));
}

export async function fillField(label, text) {
  await screen.findByLabelText(label);
  const field = screen.queryByLabelText(label);
  await (field ? fireEvent.changeText(field, text) : fillField(label, text));
}

export const pressButton = name => pressControl('button', name);
export const selectOption = name => pressControl('radio', name);
export const selectTab = name => pressControl('tab', name);

export async function pressKeys(digits) {
  for (const digit of digits) {
    await pressButton(digit === '.' ? 'Decimal point' : digit);
  }
}
