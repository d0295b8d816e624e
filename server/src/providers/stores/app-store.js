import { PRO_PRODUCT_ID } from '@dawnstall/domain/plans';
import { z } from 'zod';
import { verifySignedPayload } from './app-store-signature.js';
import { InvalidReceiptError } from './errors.js';

/** 3 is billing retry without a grace period, and 5 is revoked. */
const STATUSES_BY_CODE = {
  1: 'active',
  2: 'expired',
  3: 'expired',
  4: 'grace',
  5: 'expired',
};

// App Review buys from the production app with sandbox accounts.
const environmentSchema = z.enum(['Production', 'Sandbox']);
const epochSchema = z
  .number()
  .transform(epochMs => new Date(epochMs).toISOString());
const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: epochSchema.optional(),
});

function createReport(transaction, { status = 'active', renewal } = {}) {
  const { revocationDate, expiresDate } = transaction;
  const periodEnd =
    status === 'grace' ? renewal.gracePeriodExpiresDate : expiresDate;
  return {
    storeKey: `${transaction.environment}:${transaction.originalTransactionId}`,
    storeTxId: transaction.transactionId,
    productId: transaction.productId,
    accountId: transaction.appAccountToken,
    status: revocationDate ? 'expired' : status,
    expiresAt: revocationDate ?? periodEnd,
    willRenew: renewal ? renewal.autoRenewStatus === 1 : null,
    purchasedAt: transaction.purchaseDate,
    observedAt: transaction.signedDate,
  };
}

/** Verifies signed transactions and version 2 server notifications, without any network call. */
export function createAppStoreVerifier({ bundleId, rootCertificate }) {
  const appSchema = z.object({
    bundleId: z.literal(bundleId),
    environment: environmentSchema,
  });
  const transactionSchema = appSchema.extend({
    productId: z.literal(PRO_PRODUCT_ID),
    transactionId: z.string(),
    originalTransactionId: z.string(),
    appAccountToken: z.string().optional(),
    purchaseDate: epochSchema,
    expiresDate: epochSchema,
    revocationDate: epochSchema.optional(),
    signedDate: epochSchema,
  });
  const notificationSchema = z.object({
    signedDate: epochSchema,
    data: appSchema
      .extend({
        status: z.number().optional(),
        signedTransactionInfo: z.string().optional(),
        signedRenewalInfo: z.string().optional(),
      })
      .optional(),
  });

  async function readPayload(jws, schema) {
    try {
      return schema.parse(await verifySignedPayload(jws, rootCertificate));
    } catch (error) {
      throw new InvalidReceiptError(
        error instanceof z.ZodError ? z.prettifyError(error) : error.message,
      );
    }
  }

  return {
    async verifyReceipt(signedTransaction) {
      return createReport(
        await readPayload(signedTransaction, transactionSchema),
      );
    },

    /** Resolves to null for a notification without a subscription status, such as `TEST`. */
    async verifyNotification(signedPayload) {
      const { data, signedDate } = await readPayload(
        signedPayload,
        notificationSchema,
      );
      const status = STATUSES_BY_CODE[data?.status];
      if (!status) {
        return null;
      }
      const [transaction, renewal] = await Promise.all([
        readPayload(data.signedTransactionInfo, transactionSchema),
        readPayload(data.signedRenewalInfo, renewalSchema),
      ]);
      return {
        ...createReport(transaction, { status, renewal }),
        observedAt: signedDate,
      };
    },
  };
}
