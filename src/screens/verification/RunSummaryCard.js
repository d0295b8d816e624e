import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldEllipsis from 'lucide-react-native/icons/shield-ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAvatar } from '../../components/Avatar';
import { Card, Divider } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { ErrorNotice } from '../../components/Notice';
import { ProgressPanel } from '../../components/ProgressPanel';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme';

// The search for unsigned records follows the last revision.
const CHAIN_PHASE_PERCENT = 95;

const OUTCOME_AVATARS = {
  running: { icon: ShieldEllipsis, tone: 'info' },
  paused: { icon: ShieldEllipsis, tone: 'neutral' },
  empty: { icon: Shield, tone: 'neutral' },
  verified: { icon: ShieldCheck, tone: 'success' },
  failed: { icon: ShieldAlert, tone: 'error' },
};

function deriveOutcome({ status, recordCount }, problemCount) {
  if (status !== 'finished') {
    return status;
  }
  if (problemCount > 0) {
    return 'failed';
  }
  return recordCount > 0 ? 'verified' : 'empty';
}

export function RunSummaryCard({ run, problemCount }) {
  const { t } = useTranslation();
  const outcome = deriveOutcome(run, problemCount);
  const avatar = OUTCOME_AVATARS[outcome];
  const percent = Math.floor(
    (CHAIN_PHASE_PERCENT * run.sequenceNumber) / (run.headSequenceNumber || 1),
  );
  const createFigure = (name, count, color = 'primary') => ({
    label: t(`verification.run.figures.${name}`),
    text: count.toLocaleString('en-US'),
    color,
  });
  return (
    <Card>
      <Column gap="sm" style={styles.outcome} aria-live="polite">
        <IconAvatar {...avatar} size={sizes.illustrationSmall} />
        <Text
          role="heading"
          variant="heading"
          color={avatar.tone}
          align="center"
        >
          {t(`verification.run.titles.${outcome}`, { count: problemCount })}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`verification.run.messages.${outcome}`)}
        </Text>
      </Column>
      <ErrorNotice error={run.error} />
      {run.status === 'finished' ? (
        <Divider />
      ) : (
        <ProgressPanel
          label={t('verification.run.progress')}
          valueLabel={`${percent}%`}
          fraction={percent / 100}
          tone={avatar.tone}
        />
      )}
      <FigureStrip
        figures={[
          createFigure('records', run.recordCount),
          createFigure('revisions', run.sequenceNumber),
          createFigure(
            'problems',
            problemCount,
            problemCount > 0 ? 'error' : 'primary',
          ),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', paddingVertical: spacing.sm },
});
