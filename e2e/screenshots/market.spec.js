import { reviewAppointment } from '../../server/test/support/http-appointments.js';
import {
  disconnectServer,
  getText,
  openApp,
  pressButton,
} from '../support/app.js';
import { addPhoto } from '../support/images.js';
import {
  bookAppointment,
  fillAppointmentForm,
  openAppointments,
} from '../support/market.js';
import { defineTour } from '../support/screenshots.js';

const SAMPLES = [
  {
    plate: '鲁V12345',
    daysAhead: 1,
    names: ['Tomato', '西红柿'],
    status: 'approved',
    notes: ['Gate 2, unloading bay B', '2 号门进，B 区卸货'],
  },
  {
    plate: '粤BD12345',
    weightKg: '9999999.999',
    names: [
      'Cucumber, aubergine, green pepper and Shouguang cherry tomatoes',
      '黄瓜、茄子、青椒、寿光大棚一级精品串收樱桃小番茄',
    ],
    status: 'rejected',
    notes: ['The quality certificate has expired', '合格证已过期'],
  },
];

defineTour(
  'market',
  async ({ page, business, t, language, captureScreen, captureAfterText }) => {
    const languageIndex = language === 'en' ? 0 : 1;

    await openApp(page, business);
    await openAppointments(page, t);
    await captureAfterText('01-empty', t('market.emptyTitle'));

    const appointments = [];
    for (const { names, status, notes, ...fields } of SAMPLES) {
      const appointment = await bookAppointment(business, {
        ...fields,
        produce: names[languageIndex],
      });
      await reviewAppointment(business, appointment, {
        status,
        reviewNote: notes[languageIndex],
      });
      appointments.push(appointment);
    }
    await getText(page, t('market.statuses.rejected')).waitFor();
    await pressButton(page, t('market.newAppointment'));
    await captureAfterText('02-form', t('market.date'));

    await fillAppointmentForm(page, t, {
      plate: '鲁V1234',
      produce: ['Potato', '土豆'][languageIndex],
    });
    await addPhoto(page, t);
    await getText(page, t('market.documentsHint')).scrollIntoViewIfNeeded();
    await captureScreen('03-form-documents');

    await addPhoto(page, t);
    await pressButton(page, t('market.submit'));
    await captureAfterText('04-submitted', t('market.statusHints.submitted'));

    await getText(page, t('market.submitted')).waitFor({ state: 'hidden' });
    await pressButton(page, t('market.cancel'));
    await captureAfterText('05-cancel', t('market.cancelTitle'));

    await pressButton(page, t('market.keep'));
    await pressButton(page, t('common.back'));
    await captureAfterText('06-list', t('market.upcoming'));

    await pressButton(page, /^粤B/);
    await captureAfterText('07-rejected', t('market.statusHints.rejected'));

    await pressButton(page, t('common.back'));
    await pressButton(page, /^鲁V·/);
    await captureAfterText('08-approved', t('market.statusHints.approved'));

    await pressButton(page, t('market.pass'));
    await captureAfterText('09-pass', t('market.passHint'));

    await reviewAppointment(business, appointments[0], {
      status: 'checked_in',
    });
    await captureAfterText('10-checked-in', t('market.statusHints.checked_in'));

    await page.reload();
    await pressButton(page, t('notifications.openUnread'));
    await captureAfterText('11-notifications', t('common.today'));

    await disconnectServer(page);
    await page.reload();
    await openAppointments(page, t);
    await pressButton(page, t('market.newAppointment'));
    await captureAfterText('12-offline', t('market.needsConnection'));
  },
);
