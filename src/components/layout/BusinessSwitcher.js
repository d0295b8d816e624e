import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { refreshProfile } from '../../api/profile';
import {
  switchBusiness,
  useBusiness,
  useSessionStore,
} from '../../store/session';
import { colors, sizes, spacing } from '../../theme';
import { joinCaption } from '../../utils/formatNames';
import { BusinessSwitcherSheet } from '../businesses/BusinessSwitcherSheet';
import { showError } from '../overlays/Dialog';
import { openOverlay } from '../overlays/overlayStore';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { UnreadDot } from '../UnreadDot';

export function BusinessSwitcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useBusiness();
  const hasInvitations = useSessionStore(state => state.invitations.length > 0);

  async function pickBusiness() {
    refreshProfile();
    const businessId = await openOverlay(BusinessSwitcherSheet);
    if (businessId === null) {
      navigation.navigate('CreateBusiness');
    } else if (businessId) {
      await switchBusiness(businessId).catch(showError);
    }
  }

  return (
    <Touchable
      aria-label={joinCaption(
        t('business.switch'),
        name,
        hasInvitations && t('staff.invitedTitle'),
      )}
      onPress={pickBusiness}
      style={styles.switcher}
    >
      <Text variant="name" color="textInverse" numberOfLines={1}>
        {name}
      </Text>
      <ChevronDown
        size={sizes.iconSmall}
        color={colors.textInverse}
        style={styles.chevron}
      />
      {hasInvitations && <UnreadDot />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
  },
  chevron: { flexShrink: 0 },
});
