import type { DraftDetail } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfficialTextSheet } from '../../../components/alerts/OfficialTextSheet';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';

export function OfficialTextRow({ draft }: { draft: DraftDetail }): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!draft.officialText || !draft.sourceEvent) return null;
  return (
    <>
      <ListGroup>
        <ListRow title={t('common.officialText.open')} onPress={() => setIsSheetOpen(true)} />
      </ListGroup>
      <OfficialTextSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        officialText={draft.officialText}
        source={draft.sourceEvent.source}
        timeZone={draft.siteTimeZone}
      />
    </>
  );
}
