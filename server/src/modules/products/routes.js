import {
  changesQuerySchema,
  createChangesSchema,
} from '../../change-feed/schemas.js';
import {
  createPageSchema,
  namePageQuerySchema,
} from '../../http/pagination.js';
import { idParamsSchema, removalSchema } from '../../http/schemas.js';
import {
  priceListSchema,
  productChangesSchema,
  productInputSchema,
  productSchema,
} from './schemas.js';
import {
  createProduct,
  getProduct,
  listProducts,
  listProductChanges,
  removeProduct,
  updatePrices,
  updateProduct,
} from './service.js';

export const productRoutes = [
  {
    method: 'post',
    path: '/products',
    operationId: 'createProduct',
    summary: 'Create a product',
    access: 'trade',
    body: productInputSchema,
    response: productSchema,
    status: 201,
    handle: (context, { body }) => createProduct(context, body),
  },
  {
    method: 'get',
    path: '/products',
    operationId: 'listProducts',
    summary: 'List products by name, archived ones included',
    access: 'trade',
    query: namePageQuerySchema,
    response: createPageSchema(productSchema),
    handle: (context, { query }) => listProducts(context, query),
  },
  {
    method: 'get',
    path: '/product-changes',
    operationId: 'listProductChanges',
    summary: 'List the products that changed after a version',
    access: 'trade',
    query: changesQuerySchema,
    response: createChangesSchema(productSchema),
    handle: (context, { query }) => listProductChanges(context, query.version),
  },
  {
    method: 'get',
    path: '/products/{id}',
    operationId: 'getProduct',
    summary: 'Get a product',
    access: 'trade',
    params: idParamsSchema,
    response: productSchema,
    handle: (context, { params }) => getProduct(context, params.id),
  },
  {
    method: 'patch',
    path: '/products/{id}',
    operationId: 'updateProduct',
    summary: 'Change, archive or restore a product',
    access: 'trade',
    params: idParamsSchema,
    body: productChangesSchema,
    response: productSchema,
    handle: (context, { params, body }) =>
      updateProduct(context, params.id, body),
  },
  {
    method: 'patch',
    path: '/product-prices',
    operationId: 'updatePrices',
    summary: 'Set the default prices of several products at once',
    access: 'trade',
    body: priceListSchema,
    response: priceListSchema,
    handle: (context, { body }) => updatePrices(context, body),
  },
  {
    method: 'delete',
    path: '/products/{id}',
    operationId: 'removeProduct',
    summary: 'Delete a product, or archive it when a record refers to it',
    access: 'manageRecords',
    params: idParamsSchema,
    response: removalSchema,
    handle: (context, { params }) => removeProduct(context, params.id),
  },
];
