import { z } from 'zod';
import { callGateway } from './signed-request.js';

/** Creates the `OnboardingProvider` that calls the HTTP gateway at `gateway.url`. */
export function createOnboardingProvider(gateway) {
  return {
    async submit(documents, application) {
      await callGateway(gateway, {
        path: '/submissions',
        payload: {
          ...application,
          documents: documents.map(({ type, image }) => ({
            type,
            image: image.toString('base64'),
          })),
        },
        replySchema: z.object({
          submissionId: z.literal(application.submissionId),
        }),
      });
    },
  };
}
