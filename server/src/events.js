// Holds a transaction's events until its outermost commit.

const outboxesByTransaction = new WeakMap();

function createEvent({ businessId, clientId }, name, ids) {
  return { businessId, clientId, name, ids };
}

/**
 * Sends `eventName` to the members of `transaction.businessId` once the transaction has committed,
 * or at once outside a transaction. `ids` holds record ids only, because every member receives it.
 */
export function publishEvent(transaction, eventName, ids = {}) {
  const event = createEvent(transaction, eventName, ids);
  const outbox = outboxesByTransaction.get(transaction.db);
  if (outbox) {
    outbox.events.push(event);
  } else {
    transaction.eventPublisher.sendEvents([event]);
  }
}

/** Makes the commit publish `records_changed`, unless it has another event for the business. */
export function markBusinessChanged(transaction) {
  outboxesByTransaction
    .get(transaction.db)
    ?.defaultEventsByBusinessId.set(
      transaction.businessId,
      createEvent(transaction, 'records_changed', {}),
    );
}

function listEvents({ events, defaultEventsByBusinessId }) {
  events.forEach(event => defaultEventsByBusinessId.delete(event.businessId));
  return [...events, ...defaultEventsByBusinessId.values()];
}

/** Returns `database` with a `runTransaction` that passes committed events to `eventPublisher`. */
export function addEventPublishing(database, eventPublisher) {
  async function runTransaction(callback) {
    const outbox = { events: [], defaultEventsByBusinessId: new Map() };
    const result = await database.runTransaction(db => {
      outboxesByTransaction.set(db, outbox);
      return callback(db);
    });
    eventPublisher.sendEvents(listEvents(outbox));
    return result;
  }

  return { ...database, runTransaction };
}
