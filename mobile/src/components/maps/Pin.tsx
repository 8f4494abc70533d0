import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pinColors } from '../../theme/map-colors';
import { createThemedStyles } from '../../theme/theme-context';
import { radius } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Text, type TextProps } from '../common/Text';
import {
  estimateLabelWidth,
  getLabelOffset,
  LABEL_HEIGHT,
  LABEL_PADDING,
  PIN_BOX_SIZE,
  PIN_DIAMETERS,
  type PinKind,
} from './pin-metrics';

export interface PinProps {
  kind: PinKind;
  label?: string | null;
  /** The number of sites that the pin stands for. */
  siteCount?: number;
  isSelected?: boolean;
}

/** Pins keep their size at large text settings, like the map's own labels. */
function PinText(props: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      weight="semibold"
      maxFontSizeMultiplier={1}
      numberOfLines={1}
      {...props}
    />
  );
}

export function Pin({ kind, label, siteCount = 1, isSelected }: PinProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const diameter = PIN_DIAMETERS[kind];
  const labelMargin = getLabelOffset(kind) - PIN_BOX_SIZE / 2;

  return (
    <View style={styles.marker}>
      <View style={styles.box}>
        {kind === 'user' && <View style={[styles.halo, styles.userHalo]} />}
        {isSelected && <View style={[styles.halo, kind === 'hub' && styles.hubHalo]} />}
        <View style={[styles.pin, styles[kind], { minWidth: diameter, height: diameter }]}>
          {kind === 'hub' && <Icon name="domain" size={19} color="onFill" />}
          {kind === 'group' && <PinText color="onFill">{siteCount}</PinText>}
        </View>
        {kind === 'hub' && siteCount > 1 && (
          <View style={styles.count}>
            <PinText color="onFill" style={styles.countText}>
              {t('map.pin.moreCount', { count: siteCount - 1 })}
            </PinText>
          </View>
        )}
      </View>
      {label ? (
        <View
          style={[styles.label, { marginTop: labelMargin, maxWidth: estimateLabelWidth(label) }]}
        >
          <PinText>{label}</PinText>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { alignItems: 'center' },
  box: {
    width: PIN_BOX_SIZE,
    height: PIN_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    width: PIN_BOX_SIZE,
    height: PIN_BOX_SIZE,
    borderRadius: PIN_BOX_SIZE / 2,
    backgroundColor: pinColors.selectionHalo,
  },
  hubHalo: { borderRadius: 18 },
  userHalo: { backgroundColor: pinColors.userHalo },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: colors.onFill,
    boxShadow: pinColors.shadow,
  },
  hub: { borderRadius: radius.control, backgroundColor: colors.headerStart },
  site: { backgroundColor: colors.primaryFill },
  group: { paddingHorizontal: 3, backgroundColor: colors.primaryFill },
  user: { backgroundColor: colors.successFill },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.onFill,
    backgroundColor: colors.primaryFill,
  },
  countText: { fontSize: 10, lineHeight: 13 },
  label: {
    height: LABEL_HEIGHT,
    paddingHorizontal: LABEL_PADDING,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: pinColors.shadow,
  },
}));
