import { useTranslation } from 'react-i18next';
import { useCheckpointQuery } from '../../api/chain';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SectionHeading } from '../../components/lists/ListRow';
import { Caption } from '../../components/Text';
import { CheckpointCard } from './CheckpointCard';
import { FindingRow } from './FindingRow';
import { RunSummaryCard } from './RunSummaryCard';
import { useVerificationRun } from './useVerificationRun';

function FindingSection({ title, findings }) {
  return (
    findings.length > 0 && (
      <>
        <SectionHeading title={title} />
        <RowCard>
          {findings.map((finding, index) => (
            <FindingRow key={index} finding={finding} />
          ))}
        </RowCard>
      </>
    )
  );
}

export function VerifyRecordsScreen() {
  const { t } = useTranslation();
  const run = useVerificationRun();
  const checkpointQuery = useCheckpointQuery();
  const { findings, findingCount, status } = run;

  function startVerification() {
    checkpointQuery.refetch();
    run.startRun();
  }

  return (
    <Screen>
      <StackHeader title={t('verification.verifyAll')} />
      <ScreenContent>
        <RunSummaryCard
          run={run}
          problemCount={findingCount + (checkpointQuery.data?.failure ? 1 : 0)}
        />
        <FindingSection
          title={t('verification.run.firstFinding')}
          findings={findings.slice(0, 1)}
        />
        <FindingSection
          title={t('verification.run.otherFindings')}
          findings={findings.slice(1)}
        />
        {findingCount > findings.length && (
          <Caption align="center">
            {t('verification.run.unlisted', {
              count: findingCount - findings.length,
            })}
          </Caption>
        )}
        {checkpointQuery.data && <CheckpointCard {...checkpointQuery.data} />}
      </ScreenContent>
      <Footer>
        <Button
          label={t(`verification.run.actions.${status}`)}
          variant={status === 'running' ? 'secondary' : 'primary'}
          onPress={status === 'running' ? run.pauseRun : startVerification}
        />
      </Footer>
    </Screen>
  );
}
