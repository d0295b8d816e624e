import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { IconAvatar } from '../../components/Avatar';
import { TextButton } from '../../components/Button';
import { Divider } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';

const PAGE_SIZE = 6;

function ActionItemRow({
  item: { icon, tone, title, caption, cents, onPress },
}) {
  const hasAmount = Number.isInteger(cents);
  return (
    <ListRow
      leading={<IconAvatar icon={icon} tone={tone} />}
      title={title}
      caption={caption}
      onPress={onPress}
      hasChevron={!hasAmount}
    >
      {hasAmount && <Amount cents={cents} />}
    </ListRow>
  );
}

export function ActionItemList({ items }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider isInset />}
          <ActionItemRow item={item} />
        </Fragment>
      ))}
      {items.length > visibleCount && (
        <>
          <Divider />
          <TextButton
            label={t('home.actionItems.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        </>
      )}
    </>
  );
}
