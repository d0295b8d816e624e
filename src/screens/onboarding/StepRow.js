import FileBadge from 'lucide-react-native/icons/file-badge';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../../components/Avatar';
import { ListRow } from '../../components/lists/ListRow';

const ICONS_BY_STEP = {
  license: FileBadge,
  representative: IdCard,
  settlement: Landmark,
  store: Store,
};

export function StepRow({ step, ...props }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconAvatar icon={ICONS_BY_STEP[step]} tone="info" />}
      title={t(`onboarding.steps.${step}.title`)}
      {...props}
    />
  );
}
