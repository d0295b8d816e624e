import { sumBy } from '@dawnstall/domain/decimal';
import { PROFIT_SECTIONS } from '@dawnstall/domain/reports';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { CardList } from '../../components/lists/CardList';
import { ListRow } from '../../components/lists/ListRow';
import { Change } from './Change';
import { createAmountMeasure } from './measures';
import { RankedRow } from './RankedRow';
import { EmptyReport } from './ReportLayout';

const LINES_WITH_NOTES = [
  ...PROFIT_SECTIONS.excluded,
  'cost_adjustments',
  'off_inventory_purchases',
];

const TOTAL_ROW = { id: 'total' };

function listSections({ items, totals }) {
  const listLines = keys =>
    sortBy(
      items.filter(line => keys.includes(line.key) && line.amountCents !== 0),
      [line => -Math.abs(line.amountCents)],
    ).map(line => ({ ...line, id: line.key }));
  const sections = Object.entries(PROFIT_SECTIONS).map(([name, keys]) => ({
    name,
    items: listLines(keys),
    totalCents: sumBy(listLines(keys), line => line.amountCents),
  }));
  return [
    ...sections,
    {
      items: sections.some(section => section.items.length > 0)
        ? [TOTAL_ROW]
        : [],
    },
    {
      name: 'estimate',
      items: listLines(['off_inventory_purchases']),
      totalCents: totals.estimatedProfitCents,
    },
  ];
}

function ProfitLine({ line, maxCents, period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key, amountCents, previousAmountCents } = line;
  const title = t(`reports.lines.${key}`);
  // A cost is negative, and is said to rise when it moves away from zero.
  const sign = Math.sign(amountCents);
  const prefersLower = PROFIT_SECTIONS.excluded.includes(key) ? null : sign < 0;
  return (
    <RankedRow
      title={title}
      note={LINES_WITH_NOTES.includes(key) && t(`reports.lineNotes.${key}`)}
      fraction={Math.abs(amountCents) / maxCents}
      onPress={() =>
        navigation.push('ReportRecords', {
          ...period,
          report: 'profit',
          rowKey: key,
          title,
        })
      }
    >
      <Amount cents={amountCents} />
      <Change
        value={sign * amountCents}
        previousValue={sign * previousAmountCents || null}
        measure={createAmountMeasure(key, prefersLower)}
      />
    </RankedRow>
  );
}

function ProfitTotal({ cents }) {
  const { t } = useTranslation();
  return (
    <ListRow title={t('reports.titles.profit')}>
      <Amount
        cents={cents}
        variant="heading"
        color={cents < 0 ? 'error' : 'primary'}
      />
    </ListRow>
  );
}

/** The lines of profit in sections, the largest of each first, and their sum. */
export function ProfitStatement({ profit, header }) {
  const { t } = useTranslation();
  const maxCents = Math.max(
    ...profit.items.map(line => Math.abs(line.amountCents)),
  );
  return (
    <CardList
      header={header}
      sections={listSections(profit).map(({ name, items, totalCents }) => ({
        title: name && t(`reports.sections.${name}`),
        accessory: totalCents !== null && (
          <Amount cents={totalCents} variant="label" />
        ),
        items,
      }))}
      renderItem={line =>
        line === TOTAL_ROW ? (
          <ProfitTotal cents={profit.totals.amountCents} />
        ) : (
          <ProfitLine line={line} maxCents={maxCents} period={profit.period} />
        )
      }
      emptyState={<EmptyReport report="profit" />}
    />
  );
}
