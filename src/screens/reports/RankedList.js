import { REPORT_DIMENSIONS } from '@dawnstall/domain/reports';
import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { t } from 'i18next';
import { useReportQuery } from '../../api/reports';
import { Amount } from '../../components/Amount';
import { ChoiceChips } from '../../components/Chips';
import { CardList } from '../../components/lists/CardList';
import { QueryView } from '../../components/QueryView';
import { joinCaption } from '../../utils/formatNames';
import { formatAmount, formatPercent } from '../../utils/formatNumbers';
import { Change } from './Change';
import { MARGIN, REPORT_MEASURES } from './measures';
import { RankedRow } from './RankedRow';
import { EmptyReport, useReportPeriod } from './ReportLayout';
import { describeRow, formatQuantities } from './rowSubjects';

function formatFigure(row, field) {
  const format = field.endsWith('Cents') ? formatAmount : formatPercent;
  return row[field]
    ? `${t(`reports.figures.${field}`)} ${format(row[field])}`
    : null;
}

function formatNote(row, isByMargin) {
  return joinCaption(
    formatFigure(row, isByMargin ? 'marginRate' : 'marginCents'),
    !isByMargin && row.marginRate && formatPercent(row.marginRate),
    ...['unknownCostCents', 'consignedCents', 'rate'].map(field =>
      formatFigure(row, field),
    ),
  );
}

function formatShare(cents, totalCents) {
  return (
    cents > 0 &&
    cents <= totalCents &&
    t('reports.share', { share: formatPercent(cents / totalCents) })
  );
}

/** A write between two pages can move a row from the first to the second. */
export function listUniqueRows(report) {
  return uniqBy(report?.items ?? [], row => row.key).map(row => ({
    ...row,
    id: row.key,
  }));
}

/** The rows of `report` by `groupBy`, largest first. A row opens its records, or calls `onOpenProduct`. */
export function RankedList({
  report,
  groupBy,
  isByMargin,
  header,
  onOpenProduct,
}) {
  const navigation = useNavigation();
  const period = useReportPeriod();
  const measure = isByMargin ? MARGIN : REPORT_MEASURES[report][0];
  // Defaults are left out, so that the first ranking shares the summary's request.
  const query = useReportQuery(report, {
    ...period,
    ...(groupBy !== REPORT_DIMENSIONS[report][0] && { groupBy }),
    ...(isByMargin && { sortBy: 'margin' }),
  });
  const rows = listUniqueRows(query.data);
  const totalCents = query.data?.totals[measure.field];

  function openRecords({ key, subject }) {
    navigation.push('ReportRecords', {
      ...period,
      report: isByMargin ? 'margin' : report,
      groupBy,
      rowKey: key,
      title: describeRow(groupBy, { key, subject }).title,
    });
  }

  function renderRow(row) {
    const cents = row[measure.field];
    return (
      <RankedRow
        {...describeRow(groupBy, row)}
        caption={
          formatQuantities(row.quantities) || formatShare(cents, totalCents)
        }
        note={formatNote(row, isByMargin)}
        fraction={Math.max(cents, 0) / rows[0][measure.field]}
        onPress={() =>
          onOpenProduct && row.subject
            ? onOpenProduct(row.key)
            : openRecords(row)
        }
      >
        <Amount cents={cents} color={cents < 0 ? 'error' : 'text'} />
        {!isByMargin && (
          <Change
            value={cents}
            previousValue={row.previousAmountCents || null}
            measure={measure}
          />
        )}
      </RankedRow>
    );
  }

  return (
    <CardList
      header={header}
      sections={[
        {
          title: t('reports.rowTotal', { rowCount: query.data?.rowCount }),
          accessory: <Amount cents={totalCents} variant="label" />,
          items: rows,
        },
      ]}
      renderItem={renderRow}
      pagedQuery={query}
      emptyState={
        <QueryView query={query} isInline>
          {() => <EmptyReport report={report} />}
        </QueryView>
      }
    />
  );
}

export function DimensionChips({ report, value, onChange }) {
  return (
    <ChoiceChips
      label={t('reports.groupBy')}
      options={REPORT_DIMENSIONS[report].map(dimension => ({
        value: dimension,
        label: t(`reports.dimensions.${dimension}`),
      }))}
      value={value}
      onChange={onChange}
      isStretched
    />
  );
}
