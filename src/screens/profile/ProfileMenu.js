import { hasCapability } from '@dawnstall/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import Boxes from 'lucide-react-native/icons/boxes';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Contact from 'lucide-react-native/icons/contact';
import Crown from 'lucide-react-native/icons/crown';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Tags from 'lucide-react-native/icons/tags';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAvatar } from '../../components/Avatar';
import { SectionHeading } from '../../components/lists/ListRow';
import { showError } from '../../components/overlays/Dialog';
import { pickOption } from '../../components/overlays/OptionSheet';
import { Text } from '../../components/Text';
import { Tile, TileGrid } from '../../components/TileGrid';
import { LANGUAGE_NAMES } from '../../i18n';
import { useBusiness } from '../../store/session';
import { updateSettings, useSettingsStore } from '../../store/settings';
import { spacing } from '../../theme';

/** `capability` is the one that the screen's server routes need. */
const DAILY_ITEMS = [
  {
    routeName: 'Counterparties',
    labelKey: 'counterparties.title',
    icon: Contact,
    tone: 'info',
    capability: 'trade',
  },
  {
    routeName: 'PriceList',
    labelKey: 'prices.title',
    icon: Tags,
    tone: 'warning',
    capability: 'trade',
  },
  {
    routeName: 'Consignments',
    labelKey: 'consignments.title',
    icon: Truck,
    tone: 'info',
    capability: 'trade',
  },
  {
    routeName: 'Crates',
    labelKey: 'crates.title',
    icon: Boxes,
    tone: 'success',
    capability: 'trade',
  },
  {
    routeName: 'Collections',
    labelKey: 'collections.title',
    icon: QrCode,
    tone: 'info',
    capability: 'trade',
  },
  {
    routeName: 'DayClose',
    labelKey: 'dayClose.title',
    icon: Calculator,
    tone: 'warning',
    capability: 'trade',
  },
  {
    routeName: 'Appointments',
    labelKey: 'market.title',
    icon: CalendarCheck,
    tone: 'success',
    capability: 'trade',
  },
];
const BUSINESS_ITEMS = [
  {
    routeName: 'Reports',
    labelKey: 'reports.title',
    icon: ChartColumn,
    tone: 'info',
    capability: 'viewFinance',
  },
  {
    routeName: 'BusinessProfile',
    labelKey: 'business.profile',
    icon: Store,
    tone: 'warning',
    capability: 'trade',
  },
  {
    routeName: 'Staff',
    labelKey: 'staff.title',
    icon: Users,
    tone: 'success',
    capability: 'manageBusiness',
  },
  {
    routeName: 'Membership',
    labelKey: 'staff.ownPermission',
    icon: KeyRound,
    tone: 'success',
    capability: 'trade',
    isStaffOnly: true,
  },
  {
    routeName: 'Onboarding',
    labelKey: 'onboarding.title',
    icon: Landmark,
    tone: 'info',
    capability: 'manageBusiness',
  },
  {
    routeName: 'Plan',
    labelKey: 'plan.title',
    icon: Crown,
    tone: 'warning',
    capability: 'manageBusiness',
  },
  {
    routeName: 'ImportForm',
    labelKey: 'imports.title',
    icon: FileUp,
    tone: 'info',
    capability: 'manageRecords',
  },
  {
    routeName: 'Export',
    labelKey: 'exports.title',
    icon: FileSpreadsheet,
    tone: 'success',
    capability: 'viewFinance',
  },
  {
    routeName: 'VerifyRecords',
    labelKey: 'verification.verifyAll',
    icon: ShieldCheck,
    tone: 'success',
    capability: 'trade',
  },
];
const DEVICE_ITEMS = [
  {
    routeName: 'Printer',
    labelKey: 'printer.title',
    icon: Printer,
    tone: 'info',
    capability: 'trade',
  },
];

function MenuTile({ label, icon, tone, onPress }) {
  return (
    <Tile onPress={onPress} style={styles.tile}>
      <IconAvatar icon={icon} tone={tone} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Tile>
  );
}

function MenuSection({ title, items, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = useBusiness();
  const permittedItems = items.filter(
    ({ capability, isStaffOnly }) =>
      hasCapability(permission, capability) &&
      !(isStaffOnly && permission === 'owner'),
  );
  return (
    <>
      <SectionHeading title={title} />
      <TileGrid>
        {permittedItems.map(({ routeName, labelKey, icon, tone }) => (
          <MenuTile
            key={routeName}
            label={t(labelKey)}
            icon={icon}
            tone={tone}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
        {children}
      </TileGrid>
    </>
  );
}

export function ProfileMenu() {
  const { t } = useTranslation();
  const language = useSettingsStore(state => state.language);

  async function changeLanguage() {
    const options = [
      { value: null, label: t('profile.phoneLanguage') },
      ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
        value,
        label,
      })),
    ];
    const option = await pickOption({
      title: t('profile.language'),
      options,
      value: language,
    });
    if (option) {
      await updateSettings({ language: option.value }).catch(showError);
    }
  }

  return (
    <>
      <MenuSection title={t('profileMenu.daily')} items={DAILY_ITEMS} />
      <MenuSection title={t('profileMenu.business')} items={BUSINESS_ITEMS} />
      <MenuSection title={t('profileMenu.device')} items={DEVICE_ITEMS}>
        <MenuTile
          label={t('profile.language')}
          icon={Languages}
          onPress={changeLanguage}
        />
      </MenuSection>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, paddingVertical: spacing.lg },
});
