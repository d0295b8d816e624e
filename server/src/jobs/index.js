import { appointmentDeliveryJob } from '../modules/market/delivery.js';

export const jobs = [appointmentDeliveryJob];
