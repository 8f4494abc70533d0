import type { OfficialText, WeatherSource } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../i18n/format-time';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { TextSections } from './TextSections';

interface OfficialTextSheetProps {
  isVisible: boolean;
  onClose: () => void;
  officialText: OfficialText;
  source: WeatherSource;
  timeZone: string | null;
}

export function OfficialTextSheet({
  officialText,
  source,
  timeZone,
  ...props
}: OfficialTextSheetProps): ReactElement {
  const { t } = useTranslation();
  const { senderName, issuedAt, effective, expires, headline, description, instruction } =
    officialText;
  const formatSiteTime = (time: string): string => formatDayAndTime(time, new Date(), timeZone);

  return (
    <BottomSheet
      {...props}
      title={t('common.officialText.title')}
      message={t('common.officialText.issued', {
        sender: senderName ?? t(`common.source.${source}`),
        time: formatSiteTime(issuedAt),
      })}
      footer={
        <Button
          label={t('common.close')}
          variant="outlined"
          tone="neutral"
          onPress={props.onClose}
        />
      }
    >
      {headline ? <Text weight="semibold">{headline}</Text> : null}
      <TextSections text={[description, instruction].filter(Boolean).join('\n\n')} />
      <Text variant="caption" color="caption">
        {t('common.officialText.validity', {
          effective: formatSiteTime(effective),
          expires: formatSiteTime(expires),
        })}
      </Text>
    </BottomSheet>
  );
}
