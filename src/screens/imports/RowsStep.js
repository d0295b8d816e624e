import { sumBy } from '@dawnstall/domain/decimal';
import {
  COUNTERPARTY_ROLES,
  IMPORT_ROW_STATUSES,
} from '@dawnstall/domain/imports';
import { UNITS } from '@dawnstall/domain/units';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipScroller, ChoiceChips } from '../../components/Chips';
import { FigureStrip } from '../../components/FigureStrip';
import { Footer } from '../../components/layout/Screen';
import { CardList, ListToolbar } from '../../components/lists/CardList';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatUnit } from '../../utils/formatNumbers';
import { ResultRow } from './ResultRow';

/** For each kind, the option that supplies what its rows may omit, and the error that it resolves. */
const DEFAULT_OPTIONS = {
  products: {
    name: 'defaultUnit',
    errorCode: 'import_unit_missing',
    values: UNITS,
  },
  counterparties: {
    name: 'defaultRole',
    errorCode: 'import_role_missing',
    values: COUNTERPARTY_ROLES,
  },
};

function isDefaultMissing({ kind, preview }) {
  return preview.rows.some(
    row => row.errors?.[0].code === DEFAULT_OPTIONS[kind].errorCode,
  );
}

function DefaultOptionCard({ form }) {
  const { t } = useTranslation();
  const { kind, options } = form.draft;
  const { name, values } = DEFAULT_OPTIONS[kind];
  const label = t(`imports.kinds.${kind}.defaultPrompt`);
  return (
    <Card>
      <Text weight="medium">{label}</Text>
      <ChoiceChips
        label={label}
        options={values.map(value => ({
          value,
          label:
            kind === 'products'
              ? formatUnit(value)
              : t(`imports.roles.${value}`),
        }))}
        value={options[name]}
        isStretched
        isDisabled={form.isBusy}
        onChange={value => form.changeOptions({ [name]: value })}
      />
    </Card>
  );
}

/** The sums to compare with the spreadsheet's own total row. */
function TotalsCard({ kind, rows }) {
  const { t } = useTranslation();
  const newRows = rows.filter(row => row.status === 'new');
  const createFigure = (labelKey, fieldName) => ({
    label: t(labelKey),
    cents: sumBy(newRows, row => row.record[fieldName]),
  });
  return (
    <Card>
      <FigureStrip
        figures={
          kind === 'products'
            ? [
                {
                  label: t('imports.newProducts'),
                  text: String(newRows.length),
                },
                createFigure('imports.stockValue', 'costCents'),
              ]
            : [
                createFigure('imports.fields.receivable', 'receivableCents'),
                createFigure('imports.fields.payable', 'payableCents'),
              ]
        }
      />
    </Card>
  );
}

/** Stock without a cost is stored at zero, so the reports would show its sales as pure profit. */
function MissingCostNotice({ rows }) {
  const { t } = useTranslation();
  const count = rows.filter(
    ({ status, record }) =>
      status === 'new' && Number(record.qty) > 0 && record.costCents === 0,
  ).length;
  return (
    count > 0 && (
      <Notice tone="warning" message={t('imports.missingCost', { count })} />
    )
  );
}

function RowsFooter({ form, needsDefault }) {
  const { t } = useTranslation();
  const {
    kind,
    preview: { counts },
  } = form.draft;
  const canSubmit = counts.error === 0 && counts.new > 0;
  return (
    <Footer>
      <ErrorNotice error={form.error} />
      {counts.error > 0 && !form.error && (
        <Notice
          tone="warning"
          message={
            needsDefault
              ? t(`imports.kinds.${kind}.defaultNeeded`)
              : t('imports.fixErrors', { count: counts.error })
          }
        />
      )}
      {counts.error + counts.new === 0 && (
        <Notice
          message={
            counts.existing > 0
              ? t('imports.nothingNew')
              : t('imports.noRecords')
          }
        />
      )}
      <Button
        label={
          canSubmit
            ? t(`imports.kinds.${kind}.submit`, { count: counts.new })
            : t('imports.chooseAgain')
        }
        variant={needsDefault ? 'secondary' : 'primary'}
        isBusy={form.isBusy}
        onPress={canSubmit ? form.submitDraft : () => form.chooseFile(kind)}
      />
    </Footer>
  );
}

export function RowsStep({ form }) {
  const { t } = useTranslation();
  const { id, kind, preview } = form.draft;
  const counts = { ...preview.counts, all: preview.rows.length };
  const filters = [...IMPORT_ROW_STATUSES, 'all'].filter(
    name => counts[name] > 0,
  );
  // Each new preview opens at its first filter, which is its errors if it has any.
  const [selection, setSelection] = useState(null);
  const filter = selection?.id === id ? selection.filter : filters[0];
  const items = useMemo(
    () =>
      preview.rows
        .filter(row => filter === 'all' || row.status === filter)
        .map((row, index) => ({ id: String(index), row })),
    [preview, filter],
  );
  const hasDefault = DEFAULT_OPTIONS[kind].name in form.draft.options;
  const needsDefault = !hasDefault && isDefaultMissing(form.draft);
  const panels = [
    (hasDefault || needsDefault) && (
      <DefaultOptionCard key="default" form={form} />
    ),
    filter === 'new' && (
      <TotalsCard key="totals" kind={kind} rows={preview.rows} />
    ),
    filter === 'new' && <MissingCostNotice key="cost" rows={preview.rows} />,
    filter === 'existing' && (
      <Notice
        key="existing"
        message={t(`imports.kinds.${kind}.existingHint`)}
      />
    ),
  ].filter(Boolean);
  return (
    <>
      <ListToolbar>
        <ChipScroller>
          <Row role="radiogroup" aria-label={t('imports.steps.rows')}>
            {filters.map(name => (
              <Chip
                key={name}
                role="radio"
                aria-checked={name === filter}
                isSelected={name === filter}
                label={`${t(`imports.filters.${name}`)} ${counts[name]}`}
                onPress={() => setSelection({ id, filter: name })}
              />
            ))}
          </Row>
        </ChipScroller>
      </ListToolbar>
      <CardList
        key={filter}
        sections={[{ items }]}
        renderItem={({ row }) => <ResultRow kind={kind} row={row} />}
        header={panels.length > 0 && panels}
      />
      <RowsFooter form={form} needsDefault={needsDefault} />
    </>
  );
}
