import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GradientTile } from './GradientTile';
import { Icon } from './Icon';
import { createThemedStyles, RADII } from './theme';
import { useHasLargeText } from './use-has-large-text';

const ORBIT_SIZE = 190;
const HALO_SIZE = 134;
const TILE_RADIUS = 26;
const SATELLITES = [
  { gradient: 'orange', position: { left: 5, top: 19 } },
  { gradient: 'teal', position: { left: 161, top: 51 } },
  { gradient: 'pink', position: { left: 43, top: 163 } },
] as const;

export interface OrbitIllustrationProps {
  icon: LucideIcon;
  satelliteIcons?: readonly [LucideIcon, LucideIcon, LucideIcon];
}

/** Renders only the central tile when the text is large. */
export function OrbitIllustration({ icon, satelliteIcons }: OrbitIllustrationProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return (
      <View aria-hidden style={styles.compactTile}>
        <GradientTile gradient="brand" size={52} radius={RADII.card}>
          <Icon icon={icon} color="onFill" size={28} />
        </GradientTile>
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.orbit}>
      <View style={styles.halo}>
        <View style={styles.glow}>
          <GradientTile gradient="brand" size={78} radius={TILE_RADIUS}>
            <Icon icon={icon} color="onFill" size={40} strokeWidth={1.8} />
          </GradientTile>
        </View>
      </View>
      {SATELLITES.map(({ gradient, position }, index) => {
        const satelliteIcon = satelliteIcons?.[index];
        return (
          satelliteIcon && (
            <View key={gradient} style={[styles.satellite, position]}>
              <GradientTile gradient={gradient} size={38}>
                <Icon icon={satelliteIcon} color="onFill" size={18} />
              </GradientTile>
            </View>
          )
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  compactTile: { alignSelf: 'center' },
  orbit: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: ORBIT_SIZE,
    height: ORBIT_SIZE,
    marginBottom: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.separator,
    borderRadius: ORBIT_SIZE / 2,
  },
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    backgroundColor: colors.accentTint,
  },
  glow: { borderRadius: TILE_RADIUS, boxShadow: '0 10px 26px rgba(52, 80, 224, 0.35)' },
  satellite: { position: 'absolute' },
}));
