import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../navigation/types';
import { sizes, spacing } from '../../../theme/tokens';

interface SaveEditHeaderButtonProps {
  isEnabled: boolean;
  onPress: () => void;
}

/** Puts Save Edit in the stack header for as long as it is mounted. */
export function SaveEditHeaderButton({ isEnabled, onPress }: SaveEditHeaderButtonProps): null {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'DraftReview'>['navigation']>();
  const isDisabled = !useIsOnline() || !isEnabled;
  // The handler changes with every keystroke, and the native header should not.
  const onPressRef = useRef(onPress);
  useLayoutEffect(() => {
    onPressRef.current = onPress;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Touchable disabled={isDisabled} onPress={() => onPressRef.current()} style={styles.button}>
          <Text weight="semibold" color="primary" maxFontSizeMultiplier={1.2}>
            {t('drafts.review.saveEdit')}
          </Text>
        </Touchable>
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, isDisabled, t]);
  return null;
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, justifyContent: 'center' },
});
