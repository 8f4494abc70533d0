import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme-context';
import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

export function SectionTitle({ children }: PropsWithChildren): ReactElement {
  return (
    <Text role="heading" variant="overline" color="caption">
      {children}
    </Text>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with dividers between them. */
export function ListGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card hasPadding={false}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
}));
