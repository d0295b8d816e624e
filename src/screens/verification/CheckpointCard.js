import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../../components/Avatar';
import { Button, TextButton } from '../../components/Button';
import { CardBody, RowCard } from '../../components/Card';
import { ListRow, SectionHeading } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { ShortHash } from '../../components/receipts/ShortHash';
import { Caption } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useCapability } from '../../store/session';
import { confirmAndAcknowledgeChain } from './checkpointDialogs';

/** Shows the newest revision that this device has seen, and whether the chain still contains it. */
export function CheckpointCard({ checkpoint, failure }) {
  const { t } = useTranslation();
  const canAcknowledge = useCapability('manageBusiness');
  const acknowledgement = useAsyncAction(confirmAndAcknowledgeChain);
  const buttonProps = {
    isDisabled: acknowledgement.isRunning,
    onPress: acknowledgement.run,
  };
  return (
    <>
      <SectionHeading title={t('verification.checkpoint.heading')} />
      <RowCard>
        {checkpoint.sequenceNumber > 0 && (
          <ListRow
            leading={
              <IconAvatar icon={Smartphone} tone={failure ? 'error' : 'info'} />
            }
            title={t('verification.entry', checkpoint)}
            badge={<ShortHash hash={checkpoint.hash} />}
          />
        )}
        {failure ? (
          <CardBody>
            <Notice
              tone="error"
              message={t(`verification.checkpoint.messages.${failure}`)}
            />
            {canAcknowledge ? (
              <Button
                label={t('verification.checkpoint.acknowledge')}
                variant="secondary"
                {...buttonProps}
              />
            ) : (
              <Caption>{t('verification.checkpoint.tellOwner')}</Caption>
            )}
          </CardBody>
        ) : (
          <CardBody>
            <Caption>{t('verification.checkpoint.explanation')}</Caption>
            {/* A member's device may have seen revisions that the owner's has not. */}
            {canAcknowledge && (
              <TextButton
                label={t('verification.checkpoint.acknowledgeForStaff')}
                {...buttonProps}
              />
            )}
          </CardBody>
        )}
      </RowCard>
    </>
  );
}
