import type { NearbyResult } from '@all-one/client';
import type { NearbyUser } from '@all-one/protocol';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconNote } from '../../../ui/IconNote';
import { SIZES } from '../../../ui/theme';
import { TopFade } from '../../maps/TopFade';
import { RadiusCard, type RadiusCardProps } from '../radius/RadiusCard';
import type { UserCluster } from './cluster-users';
import { ClusterSheet } from './ClusterSheet';
import { DistanceMap } from './DistanceMap';

interface NearbyMapProps extends RadiusCardProps {
  result: NearbyResult;
  onOpenUser: (user: NearbyUser) => void;
}

/** Fills the screen, beneath its header. */
export function NearbyMap(props: NearbyMapProps): ReactElement {
  const { result, onOpenUser } = props;
  const headerBottom = useSafeAreaInsets().top + SIZES.header;
  const [layout, setLayout] = useState<LayoutRectangle>();
  const [cardHeight, setCardHeight] = useState(0);
  const [sheet, setSheet] = useState<{ cluster: UserCluster; isOpen: boolean }>();

  function openCluster(cluster: UserCluster): void {
    if (cluster.users.length === 1) onOpenUser(cluster.users[0]);
    else setSheet({ cluster, isOpen: true });
  }

  return (
    <View
      testID="nearby-map"
      style={styles.container}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout && layout.width > 0 && (
        <DistanceMap
          result={result}
          width={layout.width}
          height={layout.height}
          topInset={headerBottom}
          bottomInset={cardHeight}
          onPressCluster={openCluster}
        />
      )}
      <TopFade coveredHeight={headerBottom} />
      <View onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}>
        <RadiusCard
          {...props}
          variant="floating"
          footer={<IconNote icon={ShieldCheck} text="Rings show distance only, not direction." />}
        />
      </View>
      {sheet && (
        <ClusterSheet
          {...sheet}
          onOpenUser={onOpenUser}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' },
});
