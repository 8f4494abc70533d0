import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { TextField } from '../../../components/common/TextField';
import { useIsLargeText } from '../../../components/common/useIsLargeText';
import { spacing } from '../../../theme/tokens';
import { parseCoordinatePair, type Axis } from './coordinates';
import type { SiteFormApi } from './site-form';

/** iOS's numeric keypad has no minus sign. Android's has one. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function CoordinateField({ form, axis }: { form: SiteFormApi; axis: Axis }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field, fieldState } = useController({ control: form.control, name: axis });

  function fillFromPair(text: string): void {
    const pair = parseCoordinatePair(text);
    if (!pair) return;
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('lat', String(pair.lat), options);
    form.setValue('lon', String(pair.lon), options);
  }

  function handleChangeText(text: string): void {
    // A typed pair is split on blur, or "42.88, -7" would be split before it is finished.
    const isKeystroke = text.slice(0, -1) === field.value || field.value.slice(0, -1) === text;
    field.onChange(text);
    if (!isKeystroke) fillFromPair(text);
  }

  return (
    <View style={!isLargeText && styles.field}>
      <TextField
        ref={field.ref}
        label={t(`sites.edit.${axis}`)}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={handleChangeText}
        onBlur={() => {
          field.onBlur();
          fillFromPair(field.value);
        }}
        keyboardType={KEYBOARD_TYPE}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType={axis === 'lat' ? 'next' : 'done'}
        submitBehavior={axis === 'lat' ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={axis === 'lat' ? () => form.setFocus('lon') : undefined}
      />
    </View>
  );
}

export function CoordinateFields({ form }: { form: SiteFormApi }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.group}>
      <View style={[styles.fields, !isLargeText && styles.row]}>
        <CoordinateField form={form} axis="lat" />
        <CoordinateField form={form} axis="lon" />
      </View>
      <Text variant="caption" color="caption">
        {t('sites.edit.coordinatesHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  field: { flex: 1 },
});
