import type { SetupStatus } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetSetupStatusQuery } from '../../api/people';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../common/Avatar';
import { Card } from '../common/Card';
import { Divider } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { ProgressBar } from './ProgressBar';

const STEPS = [
  { name: 'site', icon: 'map-marker-plus-outline', screen: 'SiteEdit' },
  { name: 'people', icon: 'account-plus-outline', screen: 'People' },
  { name: 'channel', icon: 'send-check-outline', screen: 'ChannelSites' },
] as const;
type Step = (typeof STEPS)[number];

function isStepDone({ name }: Step, status: SetupStatus): boolean {
  if (status.siteCount === 0) return false;
  return { site: true, people: status.personCount > 1, channel: status.testedChannelCount > 0 }[
    name
  ];
}

/** Channels are optional, so a team that already sends alerts without one is set up too. */
function isSetupComplete(status: SetupStatus): boolean {
  return STEPS.every(
    step => isStepDone(step, status) || (step.name === 'channel' && status.hasSentAlert),
  );
}

function StepRow({ step, status }: { step: Step; status: SetupStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`management.setup.${step.name}.title`);
  if (isStepDone(step, status)) {
    return (
      <ListRow
        title={title}
        subtitle={t('management.setup.done')}
        leading={<IconTile icon="check" tone="success" />}
      />
    );
  }
  const needsSite = step.name !== 'site' && status.siteCount === 0;
  return (
    <ListRow
      title={title}
      subtitle={t(
        needsSite ? 'management.setup.needsSite' : `management.setup.${step.name}.description`,
      )}
      leading={<IconTile icon={step.icon} tone={needsSite ? 'neutral' : 'primary'} />}
      onPress={needsSite ? undefined : () => navigation.navigate(step.screen)}
    />
  );
}

/** Guides the lead of a new organization. Renders nothing once set-up is complete. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation();
  const { data: status } = useGetSetupStatusQuery();
  if (!status || isSetupComplete(status)) return null;

  const doneCount = STEPS.filter(step => isStepDone(step, status)).length;
  const progressLabel = t('management.setup.progress', { doneCount, stepCount: STEPS.length });
  return (
    <Card hasPadding={false}>
      <View style={styles.header}>
        <View>
          <Text role="heading" variant="cardTitle">
            {t('management.setup.title')}
          </Text>
          <Text variant="secondary" color="secondary">
            {progressLabel}
          </Text>
        </View>
        <ProgressBar label={progressLabel} value={doneCount} maxValue={STEPS.length} />
      </View>
      {STEPS.map(step => (
        <Fragment key={step.name}>
          <Divider />
          <StepRow step={step} status={status} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.base, gap: spacing.md } });
