import { z } from 'zod';
import { createTextSchema } from '../http/schemas.js';
import { callGateway } from './signed-request.js';

const submissionReplySchema = z.object({ providerRef: createTextSchema(64) });

/** Creates the `MarketProvider` that calls the HTTP gateway at `gateway.url`. */
export function createMarketProvider(gateway) {
  return {
    submitAppointment: ({ certImage, originImage, ...appointment }) =>
      callGateway(gateway, {
        path: '/appointments',
        payload: {
          ...appointment,
          certImage: certImage.toString('base64'),
          originImage: originImage.toString('base64'),
        },
        replySchema: submissionReplySchema,
      }),
    cancelAppointment: ({ reference }) =>
      callGateway(gateway, {
        path: '/appointments/cancel',
        payload: { reference },
        replySchema: z.object({}),
      }),
  };
}
