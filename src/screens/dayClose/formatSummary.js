// Plain text, which a chat app shows without the reader opening a file.
import { sumTakings } from '@dawnstall/domain/day-closes';
import { t } from 'i18next';
import { formatDate, formatInstant } from '../../utils/formatDates';
import { formatMemberName, joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import {
  describeDifference,
  groupTakingsByMember,
  groupTakingsByMethod,
  listCashFigures,
  listCountFigures,
  listTakingsFigures,
} from './figures';

function formatLine({ label, cents, value = formatAmount(cents) }) {
  return t('dayClose.summaryLine', { label, value });
}

function formatGroup(total, figures) {
  return [
    formatLine(total),
    ...figures.map(figure => `· ${formatLine(figure)}`),
  ];
}

function listTakingsParagraphs(rows) {
  const members = groupTakingsByMember(rows);
  return [
    formatGroup(
      { label: t('dayClose.takings'), cents: sumTakings(rows) },
      listTakingsFigures(rows),
    ),
    ...(members.length > 1 ? [groupTakingsByMethod(rows).map(formatLine)] : []),
    ...members.map(member =>
      formatGroup(member, groupTakingsByMethod(member.rows)),
    ),
  ];
}

function formatSummary(business, businessDate, paragraphs) {
  const heading = [
    business.name,
    joinCaption(t('dayClose.title'), formatDate(businessDate)),
  ];
  return [heading, ...paragraphs]
    .map(lines => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}

export function formatTakingsSummary(rows, businessDate, business) {
  return formatSummary(business, businessDate, listTakingsParagraphs(rows));
}

export function formatDayCloseSummary(dayClose, business) {
  const { lateEntryCount, lateCents, note, member, occurredAt } = dayClose;
  return formatSummary(business, dayClose.businessDate, [
    [
      ...[...listCashFigures(dayClose), ...listCountFigures(dayClose)].map(
        formatLine,
      ),
      lateEntryCount > 0 &&
        formatLine({
          label: t('dayClose.lateCount', { count: lateEntryCount }),
          cents: lateCents,
        }),
      describeDifference(dayClose.differenceCents).label,
      note && formatLine({ label: t('dayClose.note'), value: note }),
      formatLine({
        label: t('dayClose.countedBy'),
        value: joinCaption(
          formatMemberName(member),
          formatInstant(occurredAt, business, 'time'),
        ),
      }),
    ],
    ...listTakingsParagraphs(dayClose.takings),
  ]);
}
