import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAvatar } from '../../components/Avatar';
import { SectionHeading } from '../../components/lists/ListRow';
import { showError } from '../../components/overlays/Dialog';
import { pickOption } from '../../components/overlays/OptionSheet';
import { TileLabel } from '../../components/Text';
import { Tile, TileGrid } from '../../components/TileGrid';
import { LANGUAGE_NAMES } from '../../i18n';
import { useBusiness } from '../../store/session';
import { updateSettings, useSettingsStore } from '../../store/settings';
import { spacing } from '../../theme';
import { listMenuSections } from './menuSections';

const COLUMN_TONES = ['info', 'success', 'warning'];

function MenuTile({ label, icon, tone, onPress }) {
  return (
    <Tile onPress={onPress} style={styles.tile}>
      <IconAvatar icon={icon} tone={tone} />
      <TileLabel label={label} align="center" />
    </Tile>
  );
}

function LanguageTile() {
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
    <MenuTile
      label={t('profile.language')}
      icon={Languages}
      onPress={changeLanguage}
    />
  );
}

function MenuSection({ name, items }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSettings = name === 'settings';
  return (
    <>
      <SectionHeading title={t(`profileMenu.${name}`)} />
      <TileGrid>
        {items.map(({ routeName, labelKey, icon }, index) => (
          <MenuTile
            key={routeName}
            label={t(labelKey)}
            icon={icon}
            tone={
              isSettings ? 'neutral' : COLUMN_TONES[index % COLUMN_TONES.length]
            }
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
        {isSettings && <LanguageTile />}
      </TileGrid>
    </>
  );
}

export function ProfileMenu() {
  return listMenuSections(useBusiness()).map(section => (
    <MenuSection key={section.name} {...section} />
  ));
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, paddingVertical: spacing.lg },
});
