import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footer, ScreenContent } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { useBusiness, useCanWrite } from '../../store/session';

const STEP_AVATARS = {
  charge: { icon: ReceiptText, tone: 'info' },
  count: { icon: UsersRound, tone: 'warning' },
  credit: { icon: PackageCheck, tone: 'success' },
};

/** Explains deposits to a business that has no crate type. */
export function CratesIntroduction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly } = useBusiness();
  const canManage = useCanWrite('manageRecords');
  return (
    <>
      <ScreenContent>
        <EmptyState
          illustration="crate"
          title={t('crates.introTitle')}
          message={t('crates.introMessage')}
        />
        <RowCard>
          {Object.entries(STEP_AVATARS).map(([step, avatar]) => (
            <ListRow
              key={step}
              leading={<IconAvatar {...avatar} />}
              title={t(`crates.introSteps.${step}.title`)}
              caption={t(`crates.introSteps.${step}.message`)}
            />
          ))}
        </RowCard>
      </ScreenContent>
      <Footer>
        {canManage ? (
          <Button
            label={t('crates.addType')}
            icon={Plus}
            onPress={() => navigation.navigate('CrateTypeForm')}
          />
        ) : (
          <Notice
            tone="neutral"
            message={
              isReadOnly ? t('plan.readOnly.banner') : t('crates.managerOnly')
            }
          />
        )}
      </Footer>
    </>
  );
}
