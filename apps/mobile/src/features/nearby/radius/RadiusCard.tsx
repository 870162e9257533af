import type { NearbyState } from '@all-one/client';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../../ui/InlineError';
import { createThemedStyles, MAP_SHADOW, RADII, SIZES } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { RadiusSlider } from './RadiusSlider';
import { getFailureNotice, getStatusText } from './search-status';

export interface RadiusCardProps extends NearbyState {
  radiusKm: number;
  onChangeRadius: (radiusKm: number) => void;
}

interface CardLayoutProps {
  /** `floating` overlays the map. */
  variant: 'inline' | 'floating';
  /** With large text, a failure replaces it, because both would cover the map. */
  footer?: ReactNode;
}

export function RadiusCard(props: RadiusCardProps & CardLayoutProps): ReactElement {
  const { radiusKm, failure, variant, footer, onChangeRadius } = props;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.card, styles[variant]]}>
      <RadiusSlider
        radiusKm={radiusKm}
        statusText={getStatusText(props)}
        onChange={onChangeRadius}
      />
      {failure && (
        <View style={styles.note}>
          <InlineError message={getFailureNotice(failure)} />
        </View>
      )}
      {footer !== undefined && !(failure && hasLargeText) && (
        <View style={styles.note}>{footer}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginHorizontal: SIZES.screenMargin,
    paddingHorizontal: SIZES.screenMargin,
    paddingTop: 14,
    paddingBottom: 2,
    borderRadius: RADII.card,
  },
  inline: { marginTop: 2, marginBottom: 8, backgroundColor: colors.inputBackground },
  floating: {
    marginBottom: SIZES.screenMargin,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.cardBackground,
    boxShadow: MAP_SHADOW,
  },
  note: { paddingBottom: 12 },
}));
