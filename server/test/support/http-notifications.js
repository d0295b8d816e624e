// Stores notifications in the database of a running development server, for the app's tests.
import { HOUR_MS } from '@dawnstall/domain/dates';
import { queryDatabase } from './query-database.js';

/** Gives the owner of `business` a notification that `order` oversold `productName`. */
export async function insertNotification(
  business,
  order,
  { type = 'stock_oversold', ageHours = 0, isRead = false, ...params } = {},
) {
  await queryDatabase(
    `INSERT INTO notifications (business_id, user_id, type, record_type, record_id, permissions,
         params, created_at, read_at)
       VALUES ($1, $2, $3, 'order', $4, '{owner}', $5, $6, $7)`,
    [
      business.id,
      business.user.id,
      type,
      order.id,
      {
        orderNumber: order.number,
        productName: 'Tomato',
        shortageQty: '20.500',
        unit: 'kg',
        ...params,
      },
      new Date(Date.now() - ageHours * HOUR_MS),
      isRead ? new Date() : null,
    ],
  );
}
