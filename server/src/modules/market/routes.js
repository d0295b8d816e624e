import { idParamsSchema } from '../../http/schemas.js';
import { applyMarketEvent } from './review.js';
import {
  appointmentInputSchema,
  appointmentPageSchema,
  appointmentQuerySchema,
  appointmentSchema,
  marketEventSchema,
  marketSchema,
} from './schemas.js';
import {
  cancelAppointment,
  createAppointment,
  getAppointment,
  getMarket,
  listAppointments,
} from './service.js';

export const marketRoutes = [
  {
    method: 'get',
    path: '/market',
    operationId: 'getMarket',
    summary:
      'Get the name and availability of the market that reviews appointments',
    access: 'trade',
    response: marketSchema,
    handle: context => getMarket(context),
  },
  {
    method: 'post',
    path: '/appointments',
    operationId: 'createAppointment',
    summary: 'Book market entry, from today to 14 days ahead',
    access: 'trade',
    body: appointmentInputSchema,
    status: 201,
    response: appointmentSchema,
    isSlow: true,
    handle: (context, { body }) => createAppointment(context, body),
  },
  {
    method: 'get',
    path: '/appointments',
    operationId: 'listAppointments',
    summary: 'List entry appointments, latest slot first',
    access: 'trade',
    query: appointmentQuerySchema,
    response: appointmentPageSchema,
    handle: (context, { query }) => listAppointments(context, query),
  },
  {
    method: 'get',
    path: '/appointments/{id}',
    operationId: 'getAppointment',
    summary: 'Get an entry appointment',
    access: 'trade',
    params: idParamsSchema,
    response: appointmentSchema,
    handle: (context, { params }) => getAppointment(context, params.id),
  },
  {
    method: 'post',
    path: '/appointments/{id}/cancel',
    operationId: 'cancelAppointment',
    summary: 'Cancel an appointment more than 2 hours before its slot',
    access: 'trade',
    params: idParamsSchema,
    response: appointmentSchema,
    isSlow: true,
    handle: (context, { params }) => cancelAppointment(context, params.id),
  },
  {
    method: 'post',
    path: '/hooks/market',
    operationId: 'applyMarketEvent',
    summary: "Receive the market's review or check-in of an appointment",
    access: 'public',
    signedBy: ['market'],
    body: marketEventSchema,
    handle: (context, { body }) => applyMarketEvent(context, body),
  },
];
