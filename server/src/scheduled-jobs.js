import { changeLogPurgeJob } from './change-feed/purge.js';
import { authPurgeJob } from './modules/auth/purge.js';
import { exportJobs } from './modules/exports/jobs.js';
import { appointmentDeliveryJob } from './modules/market/delivery.js';
import { onboardingDeliveryJob } from './modules/onboarding/submissions.js';
import { collectionExpiryJob } from './modules/payment-collections/results.js';
import { subscriptionCheckJob } from './modules/plans/store-reports.js';
import { orphanPurgeJob } from './modules/uploads/orphan-purge.js';
import { uploadPurgeJob } from './modules/uploads/purge.js';

export const jobs = [
  authPurgeJob,
  changeLogPurgeJob,
  subscriptionCheckJob,
  onboardingDeliveryJob,
  uploadPurgeJob,
  orphanPurgeJob,
  appointmentDeliveryJob,
  collectionExpiryJob,
  ...exportJobs,
];
