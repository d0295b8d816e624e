import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { sizes } from '../../../theme';

/** A short window omits the illustration, which the footer would cut. */
export function NoLinesState({ direction, hasProducts }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const title = t('sale.emptyTitle');
  const message = hasProducts
    ? t('sale.emptyMessage', { context: direction })
    : t('sale.emptyCatalogueMessage', { context: direction });
  return height >= sizes.tallWindow ? (
    <EmptyState
      illustration="crate"
      title={title}
      message={message}
      isCompact
    />
  ) : (
    <Column gap="xxs">
      <Text role="heading" variant="name" color="primary" align="center">
        {title}
      </Text>
      <Caption align="center">{message}</Caption>
    </Column>
  );
}
