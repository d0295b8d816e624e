import { inject } from 'vitest';
import { createDevConfig } from '../../dev/config.js';
import { createContext } from '../../src/app.js';
import { createLogger } from '../../src/logger.js';
import { pool } from './app.js';

/** Returns the context of `business`'s owner, for calling a service that has no route. */
export function createOwnerContext(business) {
  return {
    ...createContext({
      pool,
      config: createDevConfig({ DATABASE_URL: inject('databaseUrl') }),
      clock: business.app.clock,
      logger: createLogger('error'),
    }),
    businessId: business.id,
    userId: business.user.id,
    permission: 'owner',
  };
}
