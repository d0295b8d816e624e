import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { KeyFigure } from '../../components/KeyFigure';
import { DetailRow } from '../../components/lists/ListRow';
import { Column } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useBusiness } from '../../store/session';
import { formatDate } from '../../utils/formatDates';
import {
  getBalanceState,
  getClosingDate,
  listCrateRows,
  listTotalRows,
} from './formatStatement';

const renderRow = (row, index) => <DetailRow key={index} {...row} />;

/** `side` is the reader's own, which is the opposite of a seller's statement's. */
export function SummaryCard({ statement, side }) {
  const { t } = useTranslation();
  const date = formatDate(getClosingDate(statement, useBusiness()));
  const state = getBalanceState(statement);
  return (
    <Card>
      <KeyFigure
        label={t(`statements.ownClosing.${state}`, { context: side })}
        badge={<Caption>{t('statements.asOf', { date })}</Caption>}
        cents={Math.abs(statement.closingCents)}
        color={state === 'due' && side === 'receivable' ? 'warning' : 'primary'}
      />
      <Divider />
      <Column gap="sm">{listTotalRows(statement).map(renderRow)}</Column>
      {statement.crates.length > 0 && (
        <>
          <Divider />
          <Column gap="sm">
            <Text variant="label" color="primary">
              {t('statements.cratesOut')}
            </Text>
            {listCrateRows(statement).map(renderRow)}
          </Column>
        </>
      )}
    </Card>
  );
}
