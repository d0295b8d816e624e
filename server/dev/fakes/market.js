import { IMAGE_MEDIA_TYPE } from '@dawnstall/domain/images';
import { Hono } from 'hono';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { requireRecord } from '../../src/errors.js';
import { idSchema } from '../../src/http/schemas.js';
import {
  findAppointmentById,
  findDelivery,
} from '../../src/modules/market/queries.js';
import { readImageFile } from '../../src/modules/uploads/image-files.js';
import { parseImageUrl } from '../../src/modules/uploads/schemas.js';
import {
  assertWebhookAccepted,
  createControlHandler,
} from '../control-routes.js';

const OUTCOME_LABELS = {
  pending: 'Stay pending',
  approved: 'Approve',
  rejected: 'Reject',
  unavailable: 'Fail the call',
};
const REVIEW_NOTES = {
  approved: 'Gate 2, unloading bay B',
  rejected: 'The quality certificate has expired',
};

const outcomeInputSchema = z.object({
  businessId: idSchema,
  outcome: z.enum(Object.keys(OUTCOME_LABELS)),
});
const reviewInputSchema = z.object({
  businessId: idSchema,
  appointmentId: idSchema,
  status: z.string(),
  reviewNote: z.string().optional(),
});

export function formatProviderRef(reference) {
  return `EM-${reference.slice(0, 6).toUpperCase()}`;
}

export function buildMarketEvent({
  reference,
  sequence,
  status,
  reviewNote = REVIEW_NOTES[status],
}) {
  const passCode =
    status === 'approved' ? reference.slice(-8).toUpperCase() : undefined;
  return { reference, sequence, status, reviewNote, passCode };
}

function listReviewActions({ businessId, id, status }) {
  const createAction = (label, nextStatus, input) => ({
    label,
    path: '/dev/market/review',
    body: { businessId, appointmentId: id, status: nextStatus },
    input,
  });
  const approval = createAction('Approve', 'approved');
  const rejection = createAction('Reject', 'rejected', {
    name: 'reviewNote',
    label: 'Reason',
    value: REVIEW_NOTES.rejected,
  });
  return status === 'approved'
    ? [createAction('Check in', 'checked_in'), rejection]
    : [approval, rejection];
}

async function getAppointmentSection({ db }) {
  const appointments = await db.queryRows(sql`
    SELECT appointment.*, business.name AS business_name
    FROM entry_appointments appointment JOIN businesses business ON business.id = business_id
    WHERE status IN ('submitted', 'approved')
    ORDER BY appointment.created_at DESC LIMIT 10`);
  return {
    title: 'Market appointments',
    description: 'Review an open appointment as the market would.',
    columns: ['Business', 'Slot', 'Plate', 'Quality', 'Origin', 'Status'],
    rows: appointments.map(appointment => ({
      cells: [
        appointment.businessName,
        `${appointment.date} ${appointment.slot}`,
        appointment.plate,
        {
          label: 'Certificate',
          href: `/dev/market/${appointment.reference}/cert`,
        },
        { label: 'Proof', href: `/dev/market/${appointment.reference}/origin` },
        appointment.status,
      ],
      actions: listReviewActions(appointment),
    })),
  };
}

async function getOutcomeSection({ db }, getOutcome) {
  const businesses = await db.queryRows(sql`
    SELECT id, name FROM businesses WHERE closed_at IS NULL ORDER BY created_at DESC, name LIMIT 6`);
  return {
    title: 'Market gateway',
    description:
      'What the market does with the next appointments of a business.',
    columns: ['Business'],
    rows: businesses.map(({ id, name }) => ({
      cells: [name],
      actions: Object.entries(OUTCOME_LABELS).map(([outcome, label]) => ({
        label,
        path: '/dev/market/outcome',
        body: { businessId: id, outcome },
        isSelected: getOutcome(id) === outcome,
      })),
    })),
  };
}

export function createFake({ context, sendWebhook }) {
  const outcomesByBusinessId = new Map();
  const getOutcome = businessId =>
    outcomesByBusinessId.get(businessId) ?? 'pending';

  async function sendReview(reference, review) {
    const { reviewSequence } = await findDelivery(context, reference);
    const event = buildMarketEvent({
      ...review,
      reference,
      sequence: reviewSequence + 1,
    });
    assertWebhookAccepted(await sendWebhook('market', '/hooks/market', event));
  }

  function assertAvailable(businessId) {
    if (getOutcome(businessId) === 'unavailable') {
      throw new Error(`outcome of business (${businessId}) is unavailable`);
    }
  }

  const market = {
    async submitAppointment({ reference, business }) {
      assertAvailable(business.id);
      const status = getOutcome(business.id);
      if (status !== 'pending') {
        await sendReview(reference, { status });
      }
      return { providerRef: formatProviderRef(reference) };
    },
    cancelAppointment: async ({ business }) => assertAvailable(business.id),
  };

  const routes = new Hono()
    .post(
      '/dev/market/outcome',
      createControlHandler(outcomeInputSchema, ({ businessId, outcome }) => {
        outcomesByBusinessId.set(businessId, outcome);
      }),
    )
    .post(
      '/dev/market/review',
      createControlHandler(
        reviewInputSchema,
        async ({ businessId, appointmentId, ...review }) => {
          const appointment = await findAppointmentById(
            { ...context, businessId },
            appointmentId,
          );
          await sendReview(
            requireRecord(appointment, 'appointment', appointmentId).reference,
            review,
          );
        },
      ),
    )
    .get('/dev/market/:reference/:document', async honoContext => {
      const { reference, document } = honoContext.req.param();
      const delivery = await findDelivery(
        context,
        idSchema.safeParse(reference).data,
      );
      const imageUrl = requireRecord(
        delivery?.[`${document}Url`],
        'document',
        reference,
      );
      return honoContext.body(
        await readImageFile(context, parseImageUrl(imageUrl)),
        200,
        { 'Content-Type': IMAGE_MEDIA_TYPE },
      );
    });

  return {
    providers: { market },
    routes,
    getConsoleSection: () =>
      Promise.all([
        getAppointmentSection(context),
        getOutcomeSection(context, getOutcome),
      ]),
  };
}
