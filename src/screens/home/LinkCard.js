import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';

export function LinkCard({ links }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard>
      {links.map(({ labelKey, hintKey, icon, tone, routeName }) => (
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
  );
}
