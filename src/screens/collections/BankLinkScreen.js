import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { unlinkBankAccount, useBankLinkQuery } from '../../api/collections';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import {
  ButtonRow,
  Footer,
  Screen,
  ScreenContent,
} from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Notice } from '../../components/Notice';
import { confirmAction, showError } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { QueryView } from '../../components/QueryView';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { formatChannelName } from './ChannelRow';

function BankAccountCard({ account, providerName }) {
  const { t } = useTranslation();
  return (
    <Column gap="xl" style={styles.card}>
      <Row>
        <Landmark size={sizes.iconLarge} color={colors.accent} />
        <Text variant="name" color="textInverse">
          {formatChannelName({ channel: 'bank', providerName })}
        </Text>
      </Row>
      <Text variant="total" color="textInverse">
        {`•••• ${account.accountNumberSuffix}`}
      </Text>
      <Row isSpread canWrap>
        <Text variant="name" color="textInverse">
          {account.holderName}
        </Text>
        <Text variant="label" color="controlBorder">
          {t(`collections.bank.accountTypes.${account.accountType}`)}
        </Text>
      </Row>
    </Column>
  );
}

export function BankLinkScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useBankLinkQuery();
  const openForm = () => navigation.navigate('BankAccountForm');

  async function confirmAndUnlink() {
    const isConfirmed = await confirmAction({
      title: t('collections.bank.unlinkTitle'),
      message: t('collections.bank.unlinkMessage'),
      confirmLabel: t('collections.bank.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await unlinkBankAccount();
      showToast(t('collections.bank.unlinked'));
    }
  }

  const removal = useAsyncAction(confirmAndUnlink, { onError: showError });
  return (
    <Screen>
      <StackHeader title={t('collections.bank.title')} />
      <QueryView query={query}>
        {({ account, providerName }) =>
          account ? (
            <>
              <ScreenContent gap="lg">
                <BankAccountCard
                  account={account}
                  providerName={providerName}
                />
                <Notice
                  tone="neutral"
                  message={t('collections.bank.privacy')}
                />
              </ScreenContent>
              <Footer>
                <ButtonRow>
                  <Button
                    label={t('collections.bank.unlink')}
                    variant="secondary"
                    isDisabled={removal.isRunning}
                    onPress={removal.run}
                  />
                  <Button
                    label={t('collections.bank.change')}
                    onPress={openForm}
                  />
                </ButtonRow>
              </Footer>
            </>
          ) : (
            <ScreenContent>
              <EmptyState
                illustration="receipt"
                title={t('collections.bank.emptyTitle')}
                message={t('collections.bank.emptyMessage')}
                action={{
                  label: t('collections.setup.bank'),
                  onPress: openForm,
                }}
              />
            </ScreenContent>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.xl,
    backgroundColor: colors.primary,
    borderRadius: radii.sheet,
    boxShadow: shadows.raised,
  },
});
