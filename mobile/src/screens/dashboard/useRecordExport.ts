import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { useExportAlertRecordMutation } from '../../api/check-ins';
import { showToast } from '../../components/common/Toast';
import { useDevice } from '../../device/device-context';
import { getErrorMessage } from '../../i18n/error-message';

/** Downloads an alert's CSV and passes it to the share sheet. */
export function useRecordExport(alertId: string): {
  exportRecord: () => Promise<void>;
  isExporting: boolean;
} {
  const { t } = useTranslation();
  const { fileSharing } = useDevice();
  const [downloadRecord, { isLoading }] = useExportAlertRecordMutation();

  async function exportRecord(): Promise<void> {
    const { data: text, error } = await downloadRecord(alertId);
    if (text === undefined) return showToast('error', getErrorMessage(error));
    const name = t('dashboard.record.fileName', {
      date: lightFormat(new Date(), 'yyyy-MM-dd-HHmm'),
    });
    await fileSharing
      .shareFile({ name, mediaType: 'text/csv', text })
      .catch(() => showToast('error', t('dashboard.record.shareFailed')));
  }

  return { exportRecord, isExporting: isLoading };
}
