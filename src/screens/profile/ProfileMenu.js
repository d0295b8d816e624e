import { useNavigation } from '@react-navigation/native';
import Contact from 'lucide-react-native/icons/contact';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAvatar } from '../../components/Avatar';
import { showError } from '../../components/overlays/Dialog';
import { pickOption } from '../../components/overlays/OptionSheet';
import { Text } from '../../components/Text';
import { Tile, TileGrid } from '../../components/TileGrid';
import { LANGUAGE_NAMES } from '../../i18n';
import { useCapability } from '../../store/session';
import { updateSettings, useSettingsStore } from '../../store/settings';
import { spacing } from '../../theme';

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

export function ProfileMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageBusiness = useCapability('manageBusiness');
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
    <TileGrid>
      <MenuTile
        label={t('counterparties.title')}
        icon={Contact}
        tone="info"
        onPress={() => navigation.navigate('Counterparties')}
      />
      {canManageBusiness ? (
        <MenuTile
          label={t('staff.title')}
          icon={Users}
          tone="success"
          onPress={() => navigation.navigate('Staff')}
        />
      ) : (
        <MenuTile
          label={t('staff.ownPermission')}
          icon={KeyRound}
          tone="success"
          onPress={() => navigation.navigate('Membership')}
        />
      )}
      <MenuTile
        label={t('business.profile')}
        icon={Store}
        tone="warning"
        onPress={() => navigation.navigate('BusinessProfile')}
      />
      <MenuTile
        label={t('profile.language')}
        icon={Languages}
        onPress={changeLanguage}
      />
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, paddingVertical: spacing.lg },
});
