import { createLot } from './create-lot.js';
import { lotInputSchema, lotSchema } from './schemas.js';

export const inventoryRoutes = [
  {
    method: 'post',
    path: '/lots',
    operationId: 'createLot',
    summary: 'Receive stock into a new lot, without a supplier',
    access: 'trade',
    body: lotInputSchema,
    response: lotSchema,
    status: 201,
    handle: (context, { body }) => createLot(context, body),
  },
];
