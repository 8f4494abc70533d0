import type { ImportResult } from '@frostcall/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetImportProgressQuery } from '../../../api/people';
import { IconTile } from '../../../components/common/Avatar';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { ProgressBar } from '../../../components/setup/ProgressBar';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/tokens';
import { listStyles } from '../list-styles';
import { countRows } from './import-categories';

const POLLING_INTERVAL_MS = 2000;

function EmailProgress({
  importedAt,
  inviteCount,
}: {
  importedAt: string;
  inviteCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const [pollingInterval, setPollingInterval] = useState(POLLING_INTERVAL_MS);
  const { data } = useGetImportProgressQuery(importedAt, {
    pollingInterval,
    skipPollingIfUnfocused: true,
  });
  const sentCount = Math.max(0, inviteCount - (data?.unsentInviteCount ?? inviteCount));
  const isComplete = sentCount === inviteCount;
  useEffect(() => setPollingInterval(isComplete ? 0 : POLLING_INTERVAL_MS), [isComplete]);

  const label = isComplete
    ? t('people.import.emailsSent', { count: inviteCount })
    : t('people.import.emailProgress', { sentCount, inviteCount });
  return (
    <View style={styles.progress}>
      <Text variant="secondary" weight="medium">
        {label}
      </Text>
      <ProgressBar label={label} value={sentCount} maxValue={inviteCount} />
      {!isComplete && (
        <Text variant="caption" color="caption">
          {t('people.import.emailProgressHint')}
        </Text>
      )}
    </View>
  );
}

/** Names the file during the preview. After the import, shows its result and the emails' progress. */
export function ImportSummary({
  fileName,
  result,
}: {
  fileName: string;
  result: ImportResult;
}): ReactElement {
  const { t } = useTranslation();
  const { rows, importedAt } = result;
  const inviteCount = countRows(rows, 'invited');
  const title = importedAt
    ? t('people.import.imported', { count: countRows(rows, 'invited', 'updated') })
    : fileName;
  useAnnouncement(importedAt ? title : t('people.import.previewHint'));

  return (
    <Card hasPadding={false}>
      <View style={listStyles.row}>
        <IconTile
          icon={importedAt ? 'check' : 'file-table-outline'}
          tone={importedAt ? 'success' : 'primary'}
        />
        <View style={listStyles.rowText}>
          <Text role="heading" variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="caption" numberOfLines={2}>
            {importedAt ? fileName : t('people.import.previewHint')}
          </Text>
        </View>
      </View>
      {importedAt && inviteCount > 0 ? (
        <EmailProgress importedAt={importedAt} inviteCount={inviteCount} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { padding: spacing.base, paddingTop: 0, gap: spacing.sm },
});
