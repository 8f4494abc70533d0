import { parseTextSections } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from '../common/Text';

/** Alert text as paragraphs and labelled sections. */
export function TextSections({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.sections}>
      {parseTextSections(text).map((section, index) => (
        <View key={index} style={styles.section}>
          {section.label ? (
            <Text variant="overline" color="caption">
              {section.label}
            </Text>
          ) : null}
          <Text selectable>{section.text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.base }, section: { gap: 2 } });
