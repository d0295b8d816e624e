import {
  createNumberParsers,
  DOCUMENT_TYPES,
  DOCUMENT_TYPES_BY_STEP,
  isDocumentRequired,
  MAX_ANSWER_LENGTH,
  parseCreditCode,
} from '@dawnstall/domain/onboarding';
// The package's index would add every country's validators to the bundle.
import { validate as validateResidentId } from 'stdnum/lib/cjs/cn/ric';
import { luhnChecksumValidate as validateLuhn } from 'stdnum/lib/cjs/util/checksum';
import { z } from 'zod';
import {
  createFieldSchema,
  createPhoneSchema,
  createTextSchema,
} from '../../components/forms/schemas';
import { formatError } from '../../utils/formatError';
import { formatPhone } from '../../utils/formatNames';

const { parseResidentId, parseAccountNumber } = createNumberParsers({
  validateResidentId,
  validateLuhn,
});
const answerSchema = createTextSchema({ maxLength: MAX_ANSWER_LENGTH });

export function groupDigits(text) {
  return text.replace(/\s/g, '').replace(/(.{4})(?=.)/g, '$1 ');
}

export function findDocumentImage({ documents }, type) {
  const url = documents.find(document => document.type === type)?.url;
  return url ? { url, isSensitive: true } : null;
}

/** A document's value is a `LocalImage` until the server has saved it. */
export function isLocalImage(image) {
  return Boolean(image?.id);
}

export function createInitialValues(application, { business, user }) {
  const { license, representative, settlement } = application.answers;
  return {
    license: {
      name: '',
      creditCode: '',
      address: business.address ?? '',
      ...license,
    },
    representative: {
      name: '',
      residentId: '',
      ...representative,
      phone: formatPhone(representative?.phone ?? user.phone),
    },
    settlement: {
      accountType: 'personal',
      bankName: '',
      branchName: '',
      ...settlement,
      accountNumber: groupDigits(settlement?.accountNumber ?? ''),
    },
    documents: Object.fromEntries(
      DOCUMENT_TYPES.map(type => [type, findDocumentImage(application, type)]),
    ),
  };
}

function createDocumentSchema(type) {
  return z.custom(
    image => (image ? !isLocalImage(image) : !isDocumentRequired(type)),
    {
      error: ({ input }) =>
        formatError({ code: input ? 'document_unsaved' : 'document_required' }),
    },
  );
}

function createSectionShapes({ settlement }) {
  return {
    license: {
      name: answerSchema,
      creditCode: createFieldSchema(parseCreditCode),
      address: answerSchema,
    },
    representative: {
      name: createTextSchema(),
      residentId: createFieldSchema(parseResidentId),
      phone: createPhoneSchema(),
    },
    settlement: {
      accountType: z.string(),
      accountNumber: createFieldSchema(text =>
        parseAccountNumber(text, settlement.accountType),
      ),
      bankName: answerSchema,
      branchName: answerSchema,
    },
  };
}

/** Returns the schema of the section and the documents that `step` shows. */
export function createStepSchema(step, values) {
  const sectionShape = createSectionShapes(values)[step];
  const documentTypes = DOCUMENT_TYPES_BY_STEP[step] ?? [];
  return z.object({
    ...(sectionShape && { [step]: z.object(sectionShape) }),
    documents: z.object(
      Object.fromEntries(
        documentTypes.map(type => [type, createDocumentSchema(type)]),
      ),
    ),
  });
}
