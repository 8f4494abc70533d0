import type { Site } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { StackScreen } from '../../../components/common/StackScreen';
import { Text } from '../../../components/common/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTheme } from '../../../theme/theme-context';
import { spacing } from '../../../theme/tokens';
import { SitesGate } from '../SitesGate';
import { SubmitAction } from '../SubmitAction';
import { countRows } from './import-categories';
import { ImportInstructions } from './ImportInstructions';
import { ImportRowList } from './ImportRowList';
import { ImportSummary } from './ImportSummary';
import { usePeopleImport } from './usePeopleImport';

function PendingStep({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <StackScreen>
      <View accessible role="progressbar" aria-label={title} style={styles.pending}>
        <ActivityIndicator size="large" color={colors.primary} />
        <Text variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {t('people.import.waitHint')}
        </Text>
      </View>
    </StackScreen>
  );
}

function ImportSteps({ sites }: { sites: Site[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { step, chooseFile, confirmImport } = usePeopleImport();

  if (step.name === 'choosing') {
    return (
      <StackScreen
        // A new error remounts the screen, which scrolls its notice into view.
        key={step.errorMessage}
        footer={
          <SubmitAction
            label={t('people.import.chooseFile')}
            icon="file-upload-outline"
            onPress={() => void chooseFile()}
          />
        }
      >
        {step.errorMessage ? (
          <Notice tone="danger" title={step.fileName} message={step.errorMessage} />
        ) : null}
        <ImportInstructions />
      </StackScreen>
    );
  }
  if (step.name === 'checking') return <PendingStep title={t('people.import.checking')} />;

  const { rows } = step.result;
  const changeCount = countRows(rows, 'invited', 'updated');
  const skippedCount = countRows(rows, 'skipped');
  if (step.name === 'importing') {
    return <PendingStep title={t('people.import.importing', { count: changeCount })} />;
  }

  const footer =
    step.name === 'preview' ? (
      <>
        <SubmitAction
          label={
            changeCount > 0
              ? t('people.import.confirm', { count: changeCount })
              : t('people.import.nothingToImport')
          }
          error={step.error}
          disabled={changeCount === 0}
          onPress={() => void confirmImport()}
        />
        <Button
          isCompact
          label={t('people.import.chooseAnotherFile')}
          variant="text"
          disabled={!isOnline}
          onPress={() => void chooseFile()}
        />
      </>
    ) : (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    );
  return (
    <StackScreen isScrollable={false} footer={footer}>
      <ImportRowList rows={rows} sites={sites}>
        <ImportSummary fileName={step.fileName} result={step.result} />
        {step.name === 'preview' && skippedCount > 0 && (
          <Notice
            tone="warning"
            message={t('people.import.skippedNotice', { count: skippedCount })}
          />
        )}
      </ImportRowList>
    </StackScreen>
  );
}

export function PeopleImportScreen(): ReactElement {
  return <SitesGate>{sites => <ImportSteps sites={sites} />}</SitesGate>;
}

const styles = StyleSheet.create({
  pending: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
