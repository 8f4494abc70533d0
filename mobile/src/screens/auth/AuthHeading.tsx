import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/common/Avatar';
import type { IconName } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ToneName } from '../../theme/themes';
import { spacing } from '../../theme/tokens';

interface AuthHeadingProps {
  title: string;
  message?: string;
}

export function AuthHeading({ title, message }: AuthHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {message ? <Text color="secondary">{message}</Text> : null}
    </View>
  );
}

/** An outcome that replaces a form. It is announced to screen readers. */
export function AuthOutcome({
  icon,
  tone = 'warning',
  ...heading
}: AuthHeadingProps & { icon: IconName; tone?: ToneName }): ReactElement {
  useAnnouncement(heading.title);
  return (
    <>
      <IconTile icon={icon} tone={tone} size={52} />
      <AuthHeading {...heading} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6, marginBottom: spacing.xs } });
