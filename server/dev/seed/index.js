// Writes a month of sample records through the real services. Each module in events/ exports
// `listEvents({ random, businesses, ageDays, dayIndex })`, which returns one day's `{ hour, run }`.
import { readdirSync } from 'node:fs';
import {
  addMilliseconds,
  calculateBusinessDate,
  DAY_MS,
  HOUR_MS,
} from '@dawnstall/domain/dates';
import { createContext } from '../../src/app.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { TEST_LOGINS } from '../test-logins.js';
import { createSampleBusiness } from './businesses.js';
import { addSampleMember, completeSampleProfile } from './members.js';
import { createRandom } from './random.js';

const DAY_COUNT = 30;
const LAST_EVENT_HOUR = 12;

function importEventModules() {
  const directoryUrl = new URL('events/', import.meta.url);
  return Promise.all(
    readdirSync(directoryUrl).map(
      fileName => import(new URL(fileName, directoryUrl)),
    ),
  );
}

async function runDays(businesses, { endInstant, setInstant }) {
  const eventModules = await importEventModules();
  const random = createRandom('dawnstall');
  const today = calculateBusinessDate(endInstant, {
    utcOffsetMinutes: 480,
    dayCutoffMinutes: 0,
  });
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const ageDays = DAY_COUNT - 1 - dayIndex;
    const dayStart = addMilliseconds(`${today}T00:00+08:00`, -ageDays * DAY_MS);
    // Today's events are compressed into the hours that have passed.
    const hourMs = Math.min(
      HOUR_MS,
      (Date.parse(endInstant) - Date.parse(dayStart)) / LAST_EVENT_HOUR,
    );
    const events = eventModules.flatMap(({ listEvents }) =>
      listEvents({ random, businesses, ageDays, dayIndex }),
    );
    for (const event of events.sort((left, right) => left.hour - right.hour)) {
      setInstant(addMilliseconds(dayStart, event.hour * hourMs));
      await event.run();
    }
  }
}

/** Seeds in one transaction, unless the test logins already exist. */
export function seedDatabase(dependencies) {
  const endInstant = dependencies.clock.getInstant();
  let currentInstant = addMilliseconds(endInstant, -DAY_COUNT * DAY_MS);
  const context = createContext({
    ...dependencies,
    clock: { getInstant: () => currentInstant },
  });
  return context.db.runTransaction(async db => {
    const businesses = {};
    for (const login of TEST_LOGINS) {
      const { user, isNew } = await createSession(
        { ...context, db },
        login.phone,
      );
      if (!isNew) {
        return;
      }
      const userContext = { ...context, db, userId: user.id };
      if (login.permission === 'owner') {
        const business = await createSampleBusiness(userContext, login);
        await completeSampleProfile(business.context, login);
        businesses[login.role] = { ...business, staffContexts: {} };
      } else {
        const business = businesses[login.role];
        business.staffContexts[login.permission] = await addSampleMember(
          business.context,
          userContext,
          login,
        );
      }
    }
    await runDays(businesses, {
      endInstant,
      setInstant(instant) {
        currentInstant = instant;
      },
    });
  });
}
