import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';
import { isRouteLocked } from '../../components/plan/writeRoutes';
import { useBusiness } from '../../store/session';

export function LinkCard({ links }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const availableLinks = links.filter(
    link => !isRouteLocked(link.routeName, business),
  );
  return (
    availableLinks.length > 0 && (
      <RowCard>
        {availableLinks.map(({ labelKey, hintKey, icon, tone, routeName }) => (
          <ListRow
            key={labelKey}
            leading={<IconAvatar icon={icon} tone={tone} />}
            title={t(labelKey)}
            caption={t(hintKey)}
            onPress={() => navigation.navigate(routeName)}
            hasChevron
          />
        ))}
      </RowCard>
    )
  );
}
