import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createSensitiveRoute } from '../../http/sensitive-route.js';
import {
  getBankLink,
  linkBankAccount,
  unlinkBankAccount,
} from './bank-link.js';
import { listChannels, PROVIDER_NAMES } from './channels.js';
import { createCollection } from './create-collection.js';
import { handleWebhook, withdrawCollection } from './results.js';
import {
  bankAccountInputSchema,
  bankLinkSchema,
  channelListSchema,
  collectionInputSchema,
  collectionOptionsSchema,
  collectionPageQuerySchema,
  collectionSchema,
  collectionWebhookSchema,
} from './schemas.js';
import {
  getCollection,
  getCollectionOptions,
  listCollections,
} from './service.js';

export const collectionRoutes = [
  createSensitiveRoute({
    method: 'get',
    path: '/bank-link',
    operationId: 'getBankLink',
    summary: 'Read the linked bank account, with its number masked',
    response: bankLinkSchema,
    handle: getBankLink,
  }),
  createSensitiveRoute({
    method: 'post',
    path: '/bank-link',
    operationId: 'linkBankAccount',
    summary: 'Link a bank account, replacing any earlier one',
    body: bankAccountInputSchema,
    response: bankLinkSchema,
    handle: (context, { body }) => linkBankAccount(context, body),
  }),
  {
    method: 'delete',
    path: '/bank-link',
    operationId: 'unlinkBankAccount',
    summary: 'Erase the linked bank account',
    access: 'manageBusiness',
    handle: unlinkBankAccount,
  },
  {
    method: 'get',
    path: '/collection-channels',
    operationId: 'listCollectionChannels',
    summary: 'List the state of the bank and acquirer channels',
    access: 'trade',
    response: channelListSchema,
    handle: async context => ({ items: await listChannels(context) }),
  },
  {
    method: 'get',
    path: '/orders/{id}/collection-options',
    operationId: 'getCollectionOptions',
    summary: "Read an order's payable amount and its seller's channels",
    access: 'trade',
    params: idParamsSchema,
    response: collectionOptionsSchema,
    handle: (context, { params }) => getCollectionOptions(context, params.id),
  },
  {
    method: 'post',
    path: '/collections',
    operationId: 'createCollection',
    summary: 'Request payment of a sale, or start paying a confirmed purchase',
    access: 'trade',
    body: collectionInputSchema,
    response: collectionSchema,
    status: 201,
    isSlow: true,
    handle: (context, { body }) => createCollection(context, body),
  },
  {
    method: 'get',
    path: '/collections',
    operationId: 'listCollections',
    summary: 'List collections as seller or buyer, newest first',
    access: 'trade',
    query: collectionPageQuerySchema,
    response: createPageSchema(collectionSchema),
    handle: (context, { query }) => listCollections(context, query),
  },
  {
    method: 'get',
    path: '/collections/{id}',
    operationId: 'getCollection',
    summary: 'Read a collection',
    access: 'trade',
    params: idParamsSchema,
    response: collectionSchema,
    handle: (context, { params }) => getCollection(context, params.id),
  },
  {
    method: 'post',
    path: '/collections/{id}/withdraw',
    operationId: 'withdrawCollection',
    summary: 'Withdraw a pending collection and release its amount',
    access: 'trade',
    params: idParamsSchema,
    response: collectionSchema,
    isSlow: true,
    handle: (context, { params }) => withdrawCollection(context, params.id),
  },
  {
    method: 'post',
    path: '/hooks/collection',
    operationId: 'receiveCollectionResult',
    summary: "Receive a collection's result from the bank or the acquirer",
    access: 'public',
    signedBy: Object.values(PROVIDER_NAMES),
    body: collectionWebhookSchema,
    handle: (context, { body }) => handleWebhook(context, body),
  },
];
