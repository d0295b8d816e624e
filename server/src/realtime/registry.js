// Indexes this process's connections by user, and their channels by business.

function createSetIndex() {
  const setsByKey = new Map();
  return {
    addValue(key, value) {
      setsByKey.set(key, (setsByKey.get(key) ?? new Set()).add(value));
    },
    removeValue(key, value) {
      const values = setsByKey.get(key);
      if (values?.delete(value) && values.size === 0) {
        setsByKey.delete(key);
      }
    },
    listValues: key => [...(setsByKey.get(key) ?? [])],
    listAllValues: () => [...setsByKey.values()].flatMap(values => [...values]),
  };
}

export function createRegistry() {
  const connectionsByUserId = createSetIndex();
  const channelsByBusinessId = createSetIndex();

  /** Returns false when `channel` had already been removed. */
  function removeChannel(channel) {
    channelsByBusinessId.removeValue(channel.businessId, channel);
    return channel.connection.channels.delete(channel);
  }

  return {
    addConnection(connection) {
      connectionsByUserId.addValue(connection.userId, connection);
    },
    removeConnection(connection) {
      connection.channels.forEach(removeChannel);
      connectionsByUserId.removeValue(connection.userId, connection);
    },
    addChannel(channel) {
      channel.connection.channels.add(channel);
      channelsByBusinessId.addValue(channel.businessId, channel);
    },
    removeChannel,
    listConnections: connectionsByUserId.listAllValues,
    listUserConnections: connectionsByUserId.listValues,
    listBusinessChannels: channelsByBusinessId.listValues,
  };
}
