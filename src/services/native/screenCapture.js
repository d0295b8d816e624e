import { captureRef } from 'react-native-view-shot';

export const screenCapture = {
  /** Resolves to a PNG data URI of `view`, which must not be collapsable. */
  captureView: view =>
    captureRef(view, {
      format: 'png',
      // Android may put a temporary file in the external cache, which the share library cannot expose.
      result: 'data-uri',
      // Without this, iOS returns a blank image of a view that is much taller than the screen.
      useRenderInContext: true,
    }),
};
