import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';

/** The layout that the management lists share. */
export const listStyles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.base, paddingTop: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.sm },
  row: {
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  rowText: { flex: 1, gap: 2 },
});
