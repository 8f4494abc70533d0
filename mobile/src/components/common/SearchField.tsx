import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/theme-context';
import { fonts, radius, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 80;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.box}>
      <Icon name="magnify" size={20} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.caption}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={2}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="caption"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
}));
