import { randomUUID } from 'node:crypto';
import { runBusinessTransaction } from '../../../src/db/transactions.js';
import { findOnboarding } from '../../../src/modules/onboarding/queries.js';
import { updateApplication } from '../../../src/modules/onboarding/service.js';
import {
  applyReview,
  createSubmission,
} from '../../../src/modules/onboarding/submissions.js';
import { createUpload } from '../../../src/modules/uploads/service.js';
import { SAMPLE_ANSWERS, SAMPLE_REVIEWS } from '../onboarding-data.js';
import {
  drawSampleDocument,
  SAMPLE_DOCUMENT_TYPES,
} from '../onboarding-images.js';

const SUPPLIER_ANSWERS = {
  license: {
    name: 'Hillside Farm Cooperative',
    creditCode: '93370783MA0000A11R',
    address: 'Hillside Village, Shouguang',
  },
  representative: {
    ...SAMPLE_ANSWERS.representative,
    name: 'Sun Jian',
    phone: '+8613800000002',
  },
  settlement: {
    ...SAMPLE_ANSWERS.settlement,
    accountType: 'corporate',
    accountNumber: '15420101040000001',
  },
};

async function submitApplication(context, answers) {
  const documents = [];
  for (const type of SAMPLE_DOCUMENT_TYPES) {
    const { url } = await createUpload(context, {
      id: randomUUID(),
      file: await drawSampleDocument(type),
    });
    documents.push({ type, url });
  }
  await updateApplication(context, { answers, documents });
  await runBusinessTransaction(context, createSubmission);
}

function listApplicationEvents({ context }, answers, finalStatus) {
  async function reviewApplication(status) {
    const { submissionId } = await findOnboarding(context);
    await applyReview(
      { ...context, userId: undefined },
      { submissionId, ...SAMPLE_REVIEWS[status] },
    );
  }
  return [
    { hour: 0.2, run: () => submitApplication(context, answers) },
    { hour: 0.4, run: () => reviewApplication('under_review') },
    { hour: 0.9, run: () => reviewApplication(finalStatus) },
  ];
}

export function listEvents({ businesses, ageDays, dayIndex }) {
  if (dayIndex === 0) {
    return listApplicationEvents(
      businesses.distributor,
      SAMPLE_ANSWERS,
      'approved',
    );
  }
  return ageDays === 1
    ? listApplicationEvents(businesses.supplier, SUPPLIER_ANSWERS, 'rejected')
    : [];
}
