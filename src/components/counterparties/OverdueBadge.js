import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

export function OverdueBadge({ dayCount }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone="error"
      label={t('counterparties.overdueDays', { count: dayCount })}
    />
  );
}
