// A local Google Play Developer API with its OAuth token endpoint.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { PRO_PRODUCT_ID } from '@dawnstall/domain/plans';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { jwtVerify } from 'jose';

const PURCHASES_PATH =
  '/androidpublisher/v3/applications/com.dawnstall.app/purchases';
const CLIENT_EMAIL = 'billing@dawnstall.example';
const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });

function serializePurchase(purchase) {
  const acknowledgement = purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING';
  return {
    startTime: '2027-01-08T19:00:00.123456Z',
    subscriptionState: `SUBSCRIPTION_STATE_${purchase.state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
    externalAccountIdentifiers: {
      obfuscatedExternalAccountId: purchase.accountId,
    },
    lineItems: [
      {
        productId: purchase.productId,
        expiryTime: purchase.expiryTime,
        latestSuccessfulOrderId: 'GPA.1234-5678-9012-34567',
        autoRenewingPlan:
          purchase.state === 'CANCELED' ? {} : { autoRenewEnabled: true },
      },
    ],
  };
}

/** Serves one `purchase`, which a test may change. Its `failingMethod` answers 503. */
export async function startPlayApi() {
  const accessToken = randomUUID();
  const purchase = {
    token: randomUUID(),
    productId: PRO_PRODUCT_ID,
    state: 'ACTIVE',
    expiryTime: '2027-02-08T19:00:00Z',
    isAcknowledged: false,
  };
  const app = new Hono()
    .post('/token', async honoContext => {
      const { assertion } = await honoContext.req.parseBody();
      await jwtVerify(assertion, keys.publicKey, {
        issuer: CLIENT_EMAIL,
        audience: honoContext.req.url,
      });
      return honoContext.json({ access_token: accessToken, expires_in: 3599 });
    })
    .use(bearerAuth({ token: accessToken }))
    .use(async (honoContext, next) =>
      honoContext.req.method === purchase.failingMethod
        ? honoContext.json({}, 503)
        : next(),
    )
    .get(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/${purchase.token}`,
      honoContext => honoContext.json(serializePurchase(purchase)),
    )
    .post(
      `${PURCHASES_PATH}/subscriptions/${PRO_PRODUCT_ID}/tokens/:action`,
      honoContext => {
        purchase.isAcknowledged =
          honoContext.req.param('action') === `${purchase.token}:acknowledge`;
        return honoContext.body(null, 204);
      },
    );
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  return {
    purchase,
    environment: {
      GOOGLE_PLAY_API_URL: apiUrl,
      GOOGLE_PLAY_SERVICE_ACCOUNT: JSON.stringify({
        client_email: CLIENT_EMAIL,
        private_key: keys.privateKey.export({ format: 'pem', type: 'pkcs8' }),
        token_uri: `${apiUrl}/token`,
      }),
    },
    stopApi: () => server.close().closeAllConnections(),
  };
}
