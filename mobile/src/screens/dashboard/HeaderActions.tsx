import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme/theme-context';
import { sizes } from '../../theme/tokens';
import { useRecordExport } from './useRecordExport';

interface HeaderActionsProps {
  alertId: string;
  isSearching: boolean;
  onToggleSearch: () => void;
}

export function HeaderActions({
  alertId,
  isSearching,
  onToggleSearch,
}: HeaderActionsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { exportRecord, isExporting } = useRecordExport(alertId);

  return (
    <View style={styles.row}>
      <IconButton
        icon={isSearching ? 'close' : 'magnify'}
        label={t(isSearching ? 'dashboard.search.close' : 'dashboard.search.open')}
        onPress={onToggleSearch}
      />
      {isExporting ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon={Platform.OS === 'android' ? 'share-variant-outline' : 'export-variant'}
          label={t('dashboard.record.export')}
          disabled={!isOnline}
          onPress={() => void exportRecord()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spinner: { width: sizes.touchTarget },
});
