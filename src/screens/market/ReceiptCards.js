import { isAppointmentAdmitted } from '@dawnstall/domain/appointments';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Handshake from 'lucide-react-native/icons/handshake';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../api/products';
import { IconAvatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { ListRow, SectionHeading } from '../../components/lists/ListRow';
import { openOverlay } from '../../components/overlays/overlayStore';
import { NewProductSheet } from '../../components/products/NewProductSheet';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import { useBusiness, useCanWrite } from '../../store/session';
import { formatQty } from '../../utils/formatNumbers';
import {
  createConsignmentLines,
  createStockLines,
  listProduceNames,
  matchCargoProducts,
} from './cargoLines';

const RECEIPT_TYPES = {
  order: {
    icon: ReceiptText,
    tone: 'info',
    formRouteName: 'ReceiveStock',
    detailRouteName: 'OrderDetail',
  },
  consignment: {
    icon: Handshake,
    tone: 'warning',
    formRouteName: 'ConsignmentForm',
    detailRouteName: 'ConsignmentDetail',
  },
  stockReceipt: {
    icon: Sprout,
    tone: 'success',
    formRouteName: 'ReceiveStock',
  },
};

function ReceiptTypeRow({ recordType, ...rowProps }) {
  const { t } = useTranslation();
  const { icon, tone } = RECEIPT_TYPES[recordType];
  return (
    <ListRow
      leading={<IconAvatar icon={icon} tone={tone} />}
      title={t(`traceability.receiptTypes.${recordType}`)}
      hasChevron
      {...rowProps}
    />
  );
}

function ReceiptChoices({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useBusiness();
  const products = useProductsQuery().data;
  const { id: appointmentId, plate, origin, produce } = appointment;
  const recordTypes = Object.keys(RECEIPT_TYPES);

  /** Offers to add the product when the cargo is a single one that the catalogue lacks. */
  async function resolveProducts() {
    const matches = matchCargoProducts(produce, products);
    return matches.length === 0 && listProduceNames(produce).length === 1
      ? compact([await openOverlay(NewProductSheet, { name: produce })])
      : matches;
  }

  async function openForm(recordType) {
    navigation.navigate(RECEIPT_TYPES[recordType].formRouteName, {
      appointmentId,
      plate,
      origin: origin ?? undefined,
      lines:
        recordType === 'consignment'
          ? createConsignmentLines(appointment, products)
          : createStockLines(
              appointment,
              products ? await resolveProducts() : [],
            ),
      isOwnStock: recordType === 'stockReceipt',
    });
  }

  return (
    <>
      <SectionHeading title={t('traceability.receiveAs')} />
      <RowCard>
        {(role === 'supplier' ? recordTypes.reverse() : recordTypes).map(
          recordType => (
            <ReceiptTypeRow
              key={recordType}
              recordType={recordType}
              caption={t(`traceability.receiptHints.${recordType}`)}
              onPress={() => openForm(recordType)}
            />
          ),
        )}
      </RowCard>
    </>
  );
}

function ReceiptLinks({ receipt: { recordType, recordId, lots } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { detailRouteName } = RECEIPT_TYPES[recordType];
  return (
    <>
      <SectionHeading title={t('traceability.receivedAs')} />
      <RowCard>
        {Boolean(detailRouteName) && (
          <ReceiptTypeRow
            recordType={recordType}
            onPress={() =>
              navigation.navigate(detailRouteName, {
                [`${recordType}Id`]: recordId,
              })
            }
          />
        )}
        {lots.map(({ id, productName, category, qty, unit }) => (
          <ListRow
            key={id}
            leading={
              <ProductAvatar product={{ name: productName, category }} />
            }
            title={productName}
            caption={t('stock.lot.receivedQty', { qty: formatQty(qty, unit) })}
            hasChevron
            onPress={() => navigation.navigate('LotDetail', { lotId: id })}
          />
        ))}
      </RowCard>
    </>
  );
}

/** What the appointment's cargo was received as, or else the ways to receive it. */
export function ReceiptCards({ appointment }) {
  const canReceive = useCanWrite() && isAppointmentAdmitted(appointment);
  if (appointment.receipt) {
    return <ReceiptLinks receipt={appointment.receipt} />;
  }
  return canReceive && <ReceiptChoices appointment={appointment} />;
}
