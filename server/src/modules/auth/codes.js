import { createHmac, randomInt } from 'node:crypto';
import { addMilliseconds } from '@dawnstall/domain/dates';
import {
  AUTH_CODE_LENGTH,
  AUTH_CODE_RESEND_SECONDS,
} from '@dawnstall/domain/limits';
import { ApiError } from '../../errors.js';
import * as queries from './queries.js';
import { createRateLimit, RateLimitError } from './rate-limits.js';

const CODE_LIFETIME_SECONDS = 5 * 60;
const RESEND_INTERVAL_MS = AUTH_CODE_RESEND_SECONDS * 1000;
const MAX_ATTEMPT_COUNT = 5;
const PHONE_LIMIT = {
  name: 'codes_per_phone',
  maxCount: 10,
  windowSeconds: 24 * 3600,
};

function hashCode({ config }, phone, code) {
  return createHmac('sha256', config.AUTH_CODE_SECRET)
    .update(`${phone}:${code}`)
    .digest('hex');
}

function calculateAgeMs({ clock }, authCode) {
  return Date.parse(clock.getInstant()) - Date.parse(authCode.createdAt);
}

function consumeAddressLimit(context, clientAddress) {
  return createRateLimit(context, {
    name: 'codes_per_address',
    maxCount: context.config.AUTH_CODES_PER_ADDRESS_PER_HOUR,
    windowSeconds: 3600,
  }).consumePoint(clientAddress);
}

async function assertResendAllowed(context, phone) {
  const authCode = await queries.findAuthCode(context, phone);
  const waitMs = authCode
    ? RESEND_INTERVAL_MS - calculateAgeMs(context, authCode)
    : 0;
  if (waitMs > 0) {
    throw new RateLimitError('resend_interval', waitMs);
  }
}

async function issueCode(context, phone) {
  const code = String(randomInt(10 ** AUTH_CODE_LENGTH)).padStart(
    AUTH_CODE_LENGTH,
    '0',
  );
  const codeHash = hashCode(context, phone, code);
  const createdAt = context.clock.getInstant();
  const replaceableUntil = addMilliseconds(createdAt, -RESEND_INTERVAL_MS);
  // Two concurrent requests can both pass assertResendAllowed; only one passes this.
  if (
    !(await queries.upsertAuthCode(context, {
      phone,
      codeHash,
      createdAt,
      replaceableUntil,
    }))
  ) {
    throw new RateLimitError('resend_interval', RESEND_INTERVAL_MS);
  }
  try {
    await context.providers.smsGateway.sendCode({
      phone,
      code,
      expiresInSeconds: CODE_LIFETIME_SECONDS,
    });
  } catch (error) {
    context.logger.error({ err: error }, 'SMS gateway failed');
    await queries.deleteAuthCode(context, phone, codeHash);
    throw new ApiError(
      502,
      'sms_unavailable',
      'the SMS gateway did not accept the message',
    );
  }
}

export async function sendAuthCode(context, { phone, clientAddress }) {
  await consumeAddressLimit(context, clientAddress);
  await assertResendAllowed(context, phone);
  const phoneLimit = createRateLimit(context, PHONE_LIMIT);
  await phoneLimit.consumePoint(phone);
  try {
    await issueCode(context, phone);
  } catch (error) {
    await phoneLimit.refundPoint(phone);
    throw error;
  }
}

/** Deletes the phone's code if `code` matches it, and throws otherwise. */
export async function consumeAuthCode(context, { phone, code }) {
  const authCode = await queries.incrementAttemptCount(context, phone);
  if (
    !authCode ||
    authCode.attemptCount > MAX_ATTEMPT_COUNT ||
    calculateAgeMs(context, authCode) > CODE_LIFETIME_SECONDS * 1000
  ) {
    throw new ApiError(
      401,
      'code_expired',
      'phone has no usable code; request another',
    );
  }
  if (
    !(await queries.deleteAuthCode(
      context,
      phone,
      hashCode(context, phone, code),
    ))
  ) {
    throw new ApiError(
      401,
      'code_incorrect',
      'code does not match the one sent to phone',
    );
  }
}
