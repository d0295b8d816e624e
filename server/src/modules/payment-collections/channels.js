import { RuleError } from '@dawnstall/domain/errors';
import {
  findProviderDisplayName,
  requireProvider,
} from '../../providers/availability.js';
import { findOnboarding } from '../onboarding/queries.js';
import { findBankAccount } from './bank-link-queries.js';
import { findBusinessName } from './queries.js';

/** Keyed by channel. A channel's name is also the method of its payments. */
export const PROVIDER_NAMES = {
  bank: 'bankCollection',
  acquirer: 'acquirerCollection',
};
export const CHANNELS = Object.keys(PROVIDER_NAMES);

const STATES_BY_ONBOARDING_STATUS = {
  submitted: 'under_review',
  under_review: 'under_review',
  approved: 'ready',
  rejected: 'rejected',
};

/** Returns the channel's `state` and, as `destination`, where the provider sends the money. */
async function getChannelSetup(context, channel) {
  if (channel === 'bank') {
    const bankAccount = await findBankAccount(context);
    return {
      state: bankAccount ? 'ready' : 'setup_required',
      destination: { bankAccount },
    };
  }
  const { status, merchantNo } = (await findOnboarding(context)) ?? {};
  return {
    state: STATES_BY_ONBOARDING_STATUS[status] ?? 'setup_required',
    destination: { merchantNo },
  };
}

export function listChannels(context) {
  return Promise.all(
    CHANNELS.map(async channel => {
      const providerName = findProviderDisplayName(
        context,
        PROVIDER_NAMES[channel],
      );
      const state = providerName
        ? (await getChannelSetup(context, channel)).state
        : 'unavailable';
      return { channel, providerName, state };
    }),
  );
}

/** Returns the `payee` of a provider request, or throws when `channel` is not ready. */
export async function getPayee(transaction, channel) {
  requireProvider(transaction, PROVIDER_NAMES[channel]);
  const { state, destination } = await getChannelSetup(transaction, channel);
  if (state !== 'ready') {
    throw new RuleError(
      'collection_channel_not_ready',
      `channel (${channel}) is not ready`,
      { channel },
    );
  }
  const { name } = await findBusinessName(transaction);
  return { businessId: transaction.businessId, name, ...destination };
}
