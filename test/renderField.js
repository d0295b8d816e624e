import { render } from '@testing-library/react-native';
import { Formik } from 'formik';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '../src/components/Button';
import { OverlayHost } from '../src/components/overlays/OverlayHost';
import { closeAllOverlays } from '../src/components/overlays/overlayStore';
import { ServicesContext } from '../src/services/ServicesContext';
import { restoreState } from '../src/startup';
import { PHONE_METRICS } from './renderApp';

/** Renders `field` in a form of its own. Resolves to the mock that Save calls with the values. */
export async function renderField(field, { services, initialValues }) {
  const submitValues = jest.fn();
  closeAllOverlays();
  await restoreState(services);
  await render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <ServicesContext value={services}>
        <OverlayHost>
          <Formik
            initialValues={initialValues}
            onSubmit={async values => submitValues(values)}
          >
            {({ submitForm }) => (
              <>
                {field}
                <Button label="Save" onPress={submitForm} />
              </>
            )}
          </Formik>
        </OverlayHost>
      </ServicesContext>
    </SafeAreaProvider>,
    { wrapper: GestureHandlerRootView },
  );
  return submitValues;
}
