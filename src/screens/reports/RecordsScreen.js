import { prorateCents } from '@dawnstall/domain/money';
import { MILLI_PER_UNIT, parseQty } from '@dawnstall/domain/quantity';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useReportQuery } from '../../api/reports';
import { Amount } from '../../components/Amount';
import { IconAvatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { KeyFigure } from '../../components/KeyFigure';
import { CardList } from '../../components/lists/CardList';
import { createDaySections } from '../../components/lists/createDaySections';
import { ListRow } from '../../components/lists/ListRow';
import { QueryView } from '../../components/QueryView';
import { Caption } from '../../components/Text';
import { useToday } from '../../store/session';
import { joinCaption } from '../../utils/formatNames';
import { formatUnitPrice } from '../../utils/formatNumbers';
import { EmptyReport, ReportLayout, useReportPeriod } from './ReportLayout';
import {
  describeCategory,
  describeCounterparty,
  describeProduct,
  formatQuantities,
} from './rowSubjects';

const ORDER = {
  routeName: 'OrderDetail',
  paramName: 'orderId',
  describe: describeCounterparty,
};

const createEntryType = kind => ({
  routeName: 'FinanceEntryDetail',
  paramName: 'entryId',
  describe: ({ category }) => describeCategory(kind, category),
});

const createDescriber = (titleKey, icon) => () => ({
  title: t(titleKey),
  leading: <IconAvatar icon={icon} />,
});

const RECORD_TYPES = {
  order: ORDER,
  settlement: ORDER,
  credit: { ...ORDER, badgeKey: 'reports.credit' },
  waiver: { ...ORDER, badgeKey: 'reports.waiver' },
  opening_waiver: {
    routeName: 'CounterpartyDetail',
    paramName: 'counterpartyId',
    describe: describeCounterparty,
    badgeKey: 'repayments.openingBalance',
  },
  income: createEntryType('income'),
  expense: createEntryType('expense'),
  loss: {
    routeName: 'LossDetail',
    paramName: 'lossId',
    describe: describeProduct,
  },
  lot: {
    routeName: 'LotDetail',
    paramName: 'lotId',
    describe: describeProduct,
  },
  stock_count: {
    routeName: 'StockCountDetail',
    paramName: 'stockCountId',
    describe: createDescriber('stock.count.title', ClipboardCheck),
  },
  day_close: {
    routeName: 'DayCloseDetail',
    paramName: 'dayCloseId',
    describe: createDescriber('dayClose.title', Calculator),
  },
};

function formatRecordPrice({ amountCents, quantities: [{ qty, unit }] }) {
  return formatUnitPrice(
    prorateCents(amountCents, MILLI_PER_UNIT, parseQty(qty)),
    unit,
  );
}

function RecordRow({ record, hasPrice }) {
  const navigation = useNavigation();
  const { recordType, recordId, subject, amountCents, quantities } = record;
  const { routeName, paramName, describe, badgeKey } = RECORD_TYPES[recordType];
  return (
    <ListRow
      {...describe(subject)}
      {...(hasPrice && { title: formatRecordPrice(record) })}
      caption={joinCaption(
        subject?.number,
        subject?.reason && t(`losses.reasons.${subject.reason}`),
        subject?.stage && t(`losses.stages.${subject.stage}`),
        subject?.note,
      )}
      badge={badgeKey && <Badge label={t(badgeKey)} tone="warning" />}
      onPress={() => navigation.push(routeName, { [paramName]: recordId })}
    >
      <Amount cents={amountCents} />
      {quantities.length > 0 && (
        <Caption>{formatQuantities(quantities)}</Caption>
      )}
    </ListRow>
  );
}

function listDaySections(records, today) {
  return createDaySections(records, today).map(({ date, title, items }) => ({
    title,
    items: items.map(item => ({
      ...item,
      id: [date, item.recordType, item.recordId].join(),
    })),
  }));
}

/** The records behind the row `rowKey` of a report, each with its share of the row. */
export function RecordsScreen({ navigation, route }) {
  const { title, subtitle, rowKey, ...filter } = route.params;
  const today = useToday();
  const period = useReportPeriod();
  const query = useReportQuery('records', { ...filter, key: rowKey });
  const isPurchasedProduct =
    filter.report === 'purchases' &&
    query.data?.items.some(record => record.quantities.length > 0);
  return (
    <ReportLayout
      title={title}
      subtitle={subtitle ?? t(`reports.titles.${filter.report}`)}
    >
      <QueryView query={query}>
        {({ items, totalCents, recordCount }) => (
          <CardList
            header={
              <Card>
                <KeyFigure
                  label={t('reports.recordCount', { count: recordCount })}
                  cents={totalCents}
                />
                {isPurchasedProduct && (
                  <Button
                    label={t('reports.titles.prices')}
                    icon={ChartLine}
                    variant="secondary"
                    onPress={() =>
                      navigation.push('PriceHistory', {
                        ...period,
                        productId: rowKey,
                      })
                    }
                  />
                )}
              </Card>
            }
            sections={listDaySections(items, today)}
            renderItem={record => (
              <RecordRow
                record={record}
                hasPrice={filter.report === 'prices'}
              />
            )}
            pagedQuery={query}
            emptyState={<EmptyReport report="records" />}
          />
        )}
      </QueryView>
    </ReportLayout>
  );
}
