import { sumBy } from '@dawnstall/domain/decimal';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card, CardBody, Divider, RowCard } from '../../../components/Card';
import { DetailRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { CERTIFICATE_TYPES } from '../../../components/traceability/CertificateFields';
import { VehiclePlate } from '../../../components/vehicles/VehiclePlate';
import { formatDate } from '../../../utils/formatDates';
import { joinCaption } from '../../../utils/formatNames';
import { formatQty } from '../../../utils/formatNumbers';
import { formatCommission, formatPackageCount } from '../formatConsignments';
import { buildCommission, createDetailsSchema } from './consignmentDraft';
import { LotRow } from './LotFields';

/** The values have no certificate fields when an appointment supplies them. */
function CertificateRows({ values }) {
  const { t } = useTranslation();
  return CERTIFICATE_TYPES.filter(type => values[`${type}Images`]).map(type => (
    <DetailRow
      key={type}
      label={t(`market.documents.${type}`)}
      value={
        values[`${type}Images`].length > 0
          ? t('consignments.form.attached')
          : t('common.none')
      }
    />
  ));
}

export function ConsignmentSummary({ values }) {
  const { t } = useTranslation();
  const { consignor, plate, date, note, lots, ...terms } =
    createDetailsSchema(values).parse(values);
  const totalQtys = Object.entries(groupBy(lots, lot => lot.unit)).map(
    ([unit, unitLots]) =>
      formatQty(serializeQty(sumBy(unitLots, lot => parseQty(lot.qty))), unit),
  );
  return (
    <>
      <Card>
        <Row isSpread canWrap>
          <Text variant="heading" color="primary">
            {consignor.name}
          </Text>
          {Boolean(plate) && <VehiclePlate plate={plate} variant="name" />}
        </Row>
        <Divider />
        <DetailRow
          label={t('consignments.commission')}
          value={formatCommission(buildCommission(terms))}
        />
        <DetailRow label={t('consignments.arrived')} value={formatDate(date)} />
        <CertificateRows values={values} />
        {Boolean(note) && <DetailRow label={t('finance.note')} value={note} />}
      </Card>
      <RowCard>
        {lots.map(lot => (
          <LotRow key={lot.id} lot={lot} />
        ))}
        {lots.length > 1 && (
          <CardBody>
            <DetailRow
              label={t('consignments.form.total')}
              value={joinCaption(
                formatPackageCount(sumBy(lots, lot => lot.packageCount ?? 0)),
                ...totalQtys,
              )}
            />
          </CardBody>
        )}
      </RowCard>
      <Notice
        message={t('consignments.form.summaryHint', { name: consignor.name })}
      />
    </>
  );
}
