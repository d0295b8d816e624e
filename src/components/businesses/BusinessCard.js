import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../store/session';
import { sizes } from '../../theme';
import { joinCaption } from '../../utils/formatNames';
import { InitialsAvatar } from '../Avatar';
import { Card, Divider } from '../Card';
import { Column, Row } from '../Stack';
import { Caption, Text } from '../Text';

/** The current business and the user's permission in it, above `children`. */
export function BusinessCard({ children }) {
  const { t } = useTranslation();
  const { name, permission, role, market, stallNumber } = useBusiness();
  return (
    <Card>
      <Row gap="md">
        <InitialsAvatar
          name={name}
          size={sizes.avatarLarge}
          color="textInverse"
          background="primary"
        />
        <Column gap="xxs" isFlexible>
          <Text variant="title" numberOfLines={3}>
            {name}
          </Text>
          <Caption numberOfLines={3}>
            {joinCaption(
              t(`business.permissions.${permission}`),
              t(`business.roles.${role}`),
              stallNumber
                ? t('business.location', { market, stallNumber })
                : market,
            )}
          </Caption>
        </Column>
      </Row>
      <Divider />
      {children}
    </Card>
  );
}
