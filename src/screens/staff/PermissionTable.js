import { hasCapability } from '@dawnstall/domain/permissions';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardBody, RowCard } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, sizes } from '../../theme';

const CAPABILITIES_BY_TASK = {
  sell: 'trade',
  handleStock: 'trade',
  seePurchases: 'trade',
  cancelOwnOrders: 'trade',
  manageRecords: 'manageRecords',
  viewFinance: 'viewFinance',
  manageBusiness: 'manageBusiness',
};

function TableRow({ label, children }) {
  return (
    <CardBody>
      <Row gap="xs">
        <Column isFlexible>{label}</Column>
        {children}
      </Row>
    </CardBody>
  );
}

function CapabilityCell({ permission, capability }) {
  const { t } = useTranslation();
  const isAllowed = hasCapability(permission, capability);
  const label = t(isAllowed ? 'staff.allowed' : 'staff.notAllowed', {
    permission: t(`business.permissions.${permission}`),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {isAllowed ? (
        <Check size={sizes.icon} color={colors.success} />
      ) : (
        <Minus size={sizes.icon} color={colors.fieldBorder} />
      )}
    </View>
  );
}

/** What each of `permissions` allows, derived from the rules that the server enforces. */
export function PermissionTable({ title, permissions }) {
  const { t } = useTranslation();
  return (
    <RowCard>
      <TableRow
        label={
          <Text role="heading" weight="bold" color="primary">
            {title}
          </Text>
        }
      >
        {permissions.map(permission => (
          <View key={permission} style={styles.cell}>
            <Text variant="chip" color="textSecondary" allowFontScaling={false}>
              {t(`business.permissions.${permission}`)}
            </Text>
          </View>
        ))}
      </TableRow>
      {Object.entries(CAPABILITIES_BY_TASK).map(([task, capability]) => (
        <TableRow
          key={task}
          label={
            <Text variant="label" weight="regular">
              {t(`staff.tasks.${task}`)}
            </Text>
          }
        >
          {permissions.map(permission => (
            <CapabilityCell
              key={permission}
              permission={permission}
              capability={capability}
            />
          ))}
        </TableRow>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  cell: { width: sizes.key, alignItems: 'center' },
});
