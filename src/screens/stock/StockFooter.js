import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow, Footer } from '../../components/layout/Screen';
import { useCanWrite } from '../../store/session';

/** `productId`, when given, is preselected in both forms. */
export function StockFooter({ productId, hasStock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useCanWrite() && (
      <Footer>
        <ButtonRow>
          {hasStock && (
            <Button
              label={t('losses.record')}
              variant="secondary"
              onPress={() => navigation.navigate('LossForm', { productId })}
            />
          )}
          <Button
            label={t('stock.receive')}
            onPress={() => navigation.navigate('ReceiveStock', { productId })}
          />
        </ButtonRow>
      </Footer>
    )
  );
}
