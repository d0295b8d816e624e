import { z } from '@hono/zod-openapi';
import { ApiError } from '../../errors.js';
import { pingDatabase } from './queries.js';

async function checkHealth(context) {
  try {
    await pingDatabase(context);
  } catch (error) {
    context.logger.error({ err: error }, 'health check failed');
    throw new ApiError(
      503,
      'database_unavailable',
      'the database does not answer',
    );
  }
  return { status: 'ok' };
}

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    operationId: 'checkHealth',
    summary: 'Check that the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle: checkHealth,
  },
];
