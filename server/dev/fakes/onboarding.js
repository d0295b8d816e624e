import { IMAGE_MEDIA_TYPE } from '@dawnstall/domain/images';
import { DOCUMENT_TYPES } from '@dawnstall/domain/onboarding';
import { Hono } from 'hono';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { requireRecord } from '../../src/errors.js';
import { idSchema } from '../../src/http/schemas.js';
import { findOnboarding } from '../../src/modules/onboarding/queries.js';
import { readImageFile } from '../../src/modules/uploads/image-files.js';
import { parseImageUrl } from '../../src/modules/uploads/schemas.js';
import {
  assertWebhookAccepted,
  createControlHandler,
} from '../control-routes.js';
import { SAMPLE_REVIEWS } from '../seed/onboarding-data.js';

const REVIEW_PATH = '/dev/onboarding/review';

const reviewInputSchema = z.looseObject({
  businessId: idSchema,
  status: z.string(),
});
const availabilityInputSchema = z.object({
  businessId: idSchema,
  isAvailable: z.boolean(),
});

function createConsoleRow({ businessId, name, status, documents }) {
  const createAction = (label, nextStatus) => ({
    label,
    path: REVIEW_PATH,
    body: { businessId, status: nextStatus },
    isSelected: nextStatus === status,
  });
  return {
    cells: [
      name,
      ...DOCUMENT_TYPES.map(type =>
        documents.some(document => document.type === type)
          ? { label: 'View', href: `/dev/onboarding/${businessId}/${type}` }
          : '',
      ),
    ],
    actions: [
      createAction('Under review', 'under_review'),
      createAction('Approve', 'approved'),
      {
        ...createAction('Reject', 'rejected'),
        input: {
          name: 'rejectReason',
          label: 'Reason',
          value: SAMPLE_REVIEWS.rejected.rejectReason,
        },
      },
    ],
  };
}

export function createFake({ context, sendWebhook }) {
  const availabilityByBusinessId = new Map();

  async function loadOnboarding(businessId) {
    return requireRecord(
      await findOnboarding({ ...context, businessId }),
      'onboarding',
      businessId,
    );
  }

  async function sendReview({ businessId, ...review }) {
    const { submissionId } = await loadOnboarding(businessId);
    assertWebhookAccepted(
      await sendWebhook('onboarding', '/hooks/onboarding', {
        submissionId,
        ...SAMPLE_REVIEWS[review.status],
        ...review,
      }),
    );
  }

  async function serveDocument(honoContext) {
    const { businessId, type } = honoContext.req.param();
    const { documents } = await loadOnboarding(
      idSchema.safeParse(businessId).data,
    );
    const { url } = requireRecord(
      documents.find(document => document.type === type),
      'document',
      type,
    );
    return honoContext.body(
      await readImageFile(context, parseImageUrl(url)),
      200,
      { 'Content-Type': IMAGE_MEDIA_TYPE },
    );
  }

  return {
    providers: {
      onboarding: {
        async submit(_documents, { businessId }) {
          if (availabilityByBusinessId.get(businessId) === false) {
            throw new Error(
              `isAvailable is false for business (${businessId})`,
            );
          }
        },
      },
    },
    routes: new Hono()
      .post(REVIEW_PATH, createControlHandler(reviewInputSchema, sendReview))
      .post(
        '/dev/onboarding/availability',
        createControlHandler(
          availabilityInputSchema,
          ({ businessId, isAvailable }) => {
            availabilityByBusinessId.set(businessId, isAvailable);
          },
        ),
      )
      .get('/dev/onboarding/:businessId/:type', serveDocument),
    async getConsoleSection() {
      const onboardings = await context.db.queryRows(sql`
        SELECT business_id, name, status, documents
        FROM onboardings JOIN businesses ON id = business_id
        WHERE status IN ('submitted', 'under_review') ORDER BY created_at DESC LIMIT 10`);
      return {
        title: 'Merchant onboarding',
        description: 'Review a submitted application as the acquirer would.',
        columns: [
          'Business',
          'Licence',
          'ID front',
          'ID back',
          'Account',
          'Storefront',
          'Interior',
        ],
        rows: onboardings.map(createConsoleRow),
      };
    },
  };
}
