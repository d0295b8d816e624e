import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBusiness } from '../../store/session';

/** Replaces a form for a read-only member. A form that is already open stays, with its input. */
export function ReadOnlyGuard({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly } = useBusiness();
  const [isFormOpen, setIsFormOpen] = useState(!isReadOnly);
  if (!isReadOnly && !isFormOpen) {
    setIsFormOpen(true);
  }
  if (isFormOpen) {
    return children;
  }
  return (
    <Screen>
      <StackHeader title={t('plan.readOnly.label')} />
      <ScreenContent>
        <EmptyState
          illustration="locked"
          title={t('plan.readOnly.title')}
          message={t('plan.readOnly.message')}
          action={{
            label: t('plan.view'),
            variant: 'secondary',
            onPress: () => navigation.navigate('Plan'),
          }}
        />
      </ScreenContent>
    </Screen>
  );
}
