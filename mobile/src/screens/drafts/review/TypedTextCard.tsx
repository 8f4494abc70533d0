import type { DraftText } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { SectionTitle } from '../../../components/common/ListGroup';
import { Text } from '../../../components/common/Text';
import { spacing } from '../../../theme/tokens';

interface TypedTextCardProps {
  text: DraftText;
  actionLabel: string;
  onPress: () => void;
}

/** Unsaved text that is no longer in the form, with a way to use it. */
export function TypedTextCard({ text, actionLabel, onPress }: TypedTextCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SectionTitle>{t('drafts.change.typedText')}</SectionTitle>
      <Text weight="semibold" selectable>
        {text.title}
      </Text>
      <Text variant="secondary" color="secondary" selectable>
        {text.body}
      </Text>
      <Button label={actionLabel} variant="tinted" isCompact onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
