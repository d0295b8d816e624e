import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandMark } from '../../assets/BrandMark';
import { useBusiness } from '../../store/session';
import { sizes, spacing } from '../../theme';
import { formatInitials, joinCaption } from '../../utils/formatNames';
import { InitialsAvatar } from '../Avatar';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BusinessSwitcher } from './BusinessSwitcher';
import { PrimaryBar, SecondaryBar } from './HeaderBars';
import { NotificationBell } from './NotificationBell';

/** The header of a tab. `title` adds the slate tier, with `children` as its actions. */
export function TabHeader({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  return (
    <>
      <PrimaryBar style={styles.primary}>
        <BrandMark size={sizes.avatarSmall} />
        <BusinessSwitcher />
        <NotificationBell />
        <Touchable
          aria-label={joinCaption(
            t('profile.open'),
            formatInitials(business.name),
          )}
          onPress={() => navigation.navigate('Profile')}
          style={styles.avatar}
        >
          <InitialsAvatar
            name={business.name}
            size={sizes.avatarSmall}
            background="card"
          />
        </Touchable>
      </PrimaryBar>
      {title !== undefined && (
        <SecondaryBar style={styles.secondary}>
          <Text
            role="heading"
            variant="title"
            weight="medium"
            color="textInverse"
          >
            {title}
          </Text>
          <Row gap={null}>{children}</Row>
        </SecondaryBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  primary: { paddingLeft: spacing.lg },
  secondary: { paddingRight: spacing.sm },
  avatar: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
