import { addMilliseconds, HOUR_MS } from '@dawnstall/domain/dates';
import { RuleError } from '@dawnstall/domain/errors';
import { PRO_PRODUCT_ID } from '@dawnstall/domain/plans';
import { SignJWT } from 'jose';
import { ApiError } from '../../errors.js';
import { InvalidReceiptError } from './errors.js';

const DEFAULT_TIMEOUT_MS = 4_000;
const ACCESS_TOKEN_MARGIN_MS = 60_000;
// Play renews at expiryTime and the server polls for it, so access must outlast the next poll.
const RENEWAL_MARGIN_MS = HOUR_MS;
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** Every other state, such as on hold or paused, grants nothing. */
const STATUSES_BY_STATE = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
};

function createReport(purchase, { purchaseToken, now }) {
  if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    throw new RuleError('purchase_pending', 'purchase awaits its payment');
  }
  const lineItem = purchase.lineItems?.find(
    item => item.productId === PRO_PRODUCT_ID,
  );
  if (!lineItem?.expiryTime || !purchase.startTime) {
    throw new InvalidReceiptError(
      `purchase has no paid period of productId (${PRO_PRODUCT_ID})`,
    );
  }
  const status = STATUSES_BY_STATE[purchase.subscriptionState] ?? 'expired';
  const willRenew = Boolean(lineItem.autoRenewingPlan?.autoRenewEnabled);
  return {
    storeKey: purchaseToken,
    storeTxId: lineItem.latestSuccessfulOrderId ?? purchase.latestOrderId,
    productId: lineItem.productId,
    accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    status,
    expiresAt: addMilliseconds(
      lineItem.expiryTime,
      status === 'active' && willRenew ? RENEWAL_MARGIN_MS : 0,
    ),
    willRenew,
    purchasedAt: new Date(purchase.startTime).toISOString(),
    observedAt: now,
    needsAcknowledgement:
      status !== 'expired' &&
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

function createOutageError(reason) {
  return new ApiError(
    502,
    'store_unreachable',
    `Google Play request failed: ${reason}`,
  );
}

function assertSuccess(response) {
  if (!response.ok) {
    throw createOutageError(`status ${response.status}`);
  }
}

/** Reads and acknowledges subscriptions through the Google Play Developer API. */
export function createGooglePlayVerifier({
  apiUrl,
  packageName,
  serviceAccount,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  const purchasesPath = `/androidpublisher/v3/applications/${packageName}/purchases`;
  let accessToken = { expiresAtMs: 0 };

  async function sendRequest(url, init) {
    try {
      const response = await fetch(url, {
        ...init,
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      const { ok, status } = response;
      return { ok, status, text: await response.text() };
    } catch (error) {
      throw createOutageError(error.message);
    }
  }

  async function fetchAccessToken() {
    const assertion = await new SignJWT({ scope: API_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.email)
      .setAudience(serviceAccount.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(serviceAccount.privateKey);
    const response = await sendRequest(serviceAccount.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    assertSuccess(response);
    const grant = JSON.parse(response.text);
    return {
      value: grant.access_token,
      expiresAtMs: Date.now() + grant.expires_in * 1000,
    };
  }

  async function callApi(method, path) {
    if (accessToken.expiresAtMs - Date.now() < ACCESS_TOKEN_MARGIN_MS) {
      accessToken = await fetchAccessToken();
    }
    return sendRequest(new URL(purchasesPath + path, apiUrl), {
      method,
      headers: { Authorization: `Bearer ${accessToken.value}` },
    });
  }

  return {
    /** The server calls `verifyReceipt` again with the `storeKey` to learn of any change. */
    isPolled: true,

    async verifyReceipt(purchaseToken, now) {
      const response = await callApi(
        'GET',
        `/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      );
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
        throw new InvalidReceiptError(
          `Google Play refused the purchase token with status ${response.status}`,
        );
      }
      assertSuccess(response);
      return createReport(JSON.parse(response.text), { purchaseToken, now });
    },

    /** Play refunds a purchase that is not acknowledged within 3 days. */
    async acknowledgePurchase({ productId, storeKey }) {
      assertSuccess(
        await callApi(
          'POST',
          `/subscriptions/${productId}/tokens/${encodeURIComponent(storeKey)}:acknowledge`,
        ),
      );
    },
  };
}
