import { flattenObject } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  createTestBusiness,
  createTestMember,
  createTestUser,
} from '../support/businesses.js';
import { describeRefusal } from '../support/requests.js';
import {
  ANYONE,
  EVERY_MEMBER,
  getExpectedAccess,
  PROVIDER,
  SIGNED_IN_USER,
} from './access-table.js';
import {
  buildBareRequest,
  buildValidRequest,
  operations,
  sendRequest,
} from './operations.js';
import {
  createPathParams,
  createRecordOfEachType,
} from './record-factories.js';

const FINANCE_FIELD =
  /(cost|value|margin|profit|loss|expense|difference|openingBalance)\w*Cents$|overdrawsCash$/i;
const BALANCE_FIELD = /(balance|receivable|payable)Cents$/i;
/** A clerk may see what is owed by one counterparty or on one order, but no account and no total. */
const BALANCE_PATH = /^\/counterparties|\/collection-options$/;
const COUNTERPARTY_FIELD = /^counterparty\./;

let members;
let otherBusiness;

async function createMembers() {
  const owner = await createTestBusiness();
  return {
    owner,
    manager: await createTestMember(owner, 'manager'),
    // `owner` creates the records that a clerk may refer to but not create.
    clerk: { ...(await createTestMember(owner, 'clerk')), owner },
  };
}

beforeAll(async () => {
  members = await createMembers();
  otherBusiness = await createTestBusiness({ app: members.owner.app });
  await createRecordOfEachType(members);
});

/** An operation that can end a membership gets members of its own. */
function getMembers({ path }) {
  return /\/leave$|^\/members\/{id}$/.test(path) ? createMembers() : members;
}

function sendWithHeaders(operation, headers) {
  const { app, id } = members.owner;
  return sendRequest(
    { app, headers: { ...headers, 'X-Business-Id': id } },
    buildBareRequest(operation),
  );
}

async function sendValidRequest(member, operation, pathParams) {
  return sendRequest(
    member,
    await buildValidRequest(member, operation, pathParams),
  );
}

function listFinanceFields({ path }, body) {
  return Object.keys(flattenObject(body)).filter(
    fieldPath =>
      FINANCE_FIELD.test(fieldPath) ||
      (BALANCE_FIELD.test(fieldPath) &&
        !BALANCE_PATH.test(path) &&
        !COUNTERPARTY_FIELD.test(fieldPath)),
  );
}

describe.each(operations.map(operation => [operation.name, operation]))(
  '%s',
  (name, operation) => {
    const access = getExpectedAccess(name);

    if (access === ANYONE) {
      test('needs no token', async () => {
        expect(describeRefusal(await sendWithHeaders(operation))).not.toBe(
          '401 unauthenticated',
        );
      });
      return;
    }

    if (access === PROVIDER) {
      test("refuses an owner's token in place of a signature", async () => {
        const { status } = await sendValidRequest(members.owner, operation);

        expect(status).toBe(401);
      });
      return;
    }

    test('requires a token', async () => {
      expect(describeRefusal(await sendWithHeaders(operation))).toBe(
        '401 unauthenticated',
      );
    });

    if (operation.path.includes('{')) {
      test("does not find another business's record", async () => {
        const pathParams = await createPathParams(members, operation);

        const response = await sendValidRequest(
          otherBusiness,
          operation,
          pathParams,
        );

        expect(describeRefusal(response)).toBe('404 not_found');
      });
    }

    if (access === SIGNED_IN_USER) {
      test('needs no membership', async () => {
        const { headers } = await createTestUser(members.owner.app);

        expect(
          (await sendWithHeaders(operation, headers)).status,
        ).not.toBeOneOf([401, 403]);
      });
      return;
    }

    test('requires membership', async () => {
      expect(
        describeRefusal(
          await sendWithHeaders(operation, otherBusiness.headers),
        ),
      ).toBe('403 not_a_member');
    });

    test(`permits only: ${access.join(', ')}`, async () => {
      const callers = await getMembers(operation);
      const permissions = [];

      for (const permission of EVERY_MEMBER) {
        const { status } = await sendRequest(
          callers[permission],
          buildBareRequest(operation),
        );
        if (status !== 403) {
          permissions.push(permission);
        }
      }

      expect(permissions).toEqual(access);
    });

    if (operation.path.includes('{')) {
      // Proves that the 404 for another business is caused by the record's owner, not by the request.
      test("finds the business's own record", async () => {
        const callers = await getMembers(operation);
        const pathParams = await createPathParams(callers, operation);

        const { status } = await sendValidRequest(
          callers.owner,
          operation,
          pathParams,
        );

        expect(status).toBeOneOf([200, 201, 409]);
      });
    }

    if (access.includes('clerk')) {
      test('gives a clerk no cost, value or account balance', async () => {
        const callers = await getMembers(operation);
        const pathParams = await createPathParams(callers, operation, 'clerk');

        const { status, body } = await sendValidRequest(
          callers.clerk,
          operation,
          pathParams,
        );

        expect(status).not.toBeOneOf([401, 403, 404, 500]);
        expect(listFinanceFields(operation, body)).toEqual([]);
      });
    }
  },
);
