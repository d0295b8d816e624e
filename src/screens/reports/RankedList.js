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
import { RankedRow } from './RankedRow';
import { EmptyReport, useReportPeriod } from './ReportLayout';
import { describeRow, formatQuantities } from './rowSubjects';

/** Names each of the row's `fields` that is neither 0 nor absent. */
function formatFigures(row, fields) {
  return joinCaption(
    ...fields
      .filter(field => row[field])
      .map(field => {
        const format = field.endsWith('Cents') ? formatAmount : formatPercent;
        return `${t(`reports.figures.${field}`)} ${format(row[field])}`;
      }),
  );
}

function formatNote(row, measure) {
  return formatFigures(row, [
    measure.field === 'marginCents' ? 'marginRate' : 'marginCents',
    'unknownCostCents',
    'consignedCents',
    'rate',
  ]);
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

/** The rows of `report` by `groupBy`, highest `measure` first. By default a row opens its records. */
export function RankedList({
  report,
  groupBy,
  measure,
  header,
  onOpenProduct,
}) {
  const navigation = useNavigation();
  const period = useReportPeriod();
  const isByMargin = measure.field === 'marginCents';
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
      report,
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
        note={formatNote(row, measure)}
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
