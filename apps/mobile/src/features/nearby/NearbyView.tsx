import type { NearbyResult } from '@all-one/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LargeTitleHeader } from '../../ui/LargeTitleHeader';
import { PersonListSkeleton } from '../../ui/PersonListSkeleton';
import { Screen } from '../../ui/Screen';
import { NearbyList, type NearbyListProps } from './list/NearbyList';
import { NearbyMap } from './map/NearbyMap';
import { ModeSwitch, type NearbyMode } from './ModeSwitch';
import { RadiusCard, type RadiusCardProps } from './radius/RadiusCard';
import { SearchFailureState } from './SearchFailureState';

export interface NearbyViewProps extends RadiusCardProps, Omit<NearbyListProps, 'result'> {
  result: NearbyResult | null;
  mode: NearbyMode;
  isMapAvailable: boolean;
  onChangeMode: (mode: NearbyMode) => void;
  onRetry: () => void;
  onOpenServicesSettings: () => void;
}

export function NearbyView(props: NearbyViewProps): ReactElement {
  const { result, failure, mode, isMapAvailable, onChangeMode } = props;
  // Other failures are transient, so earlier results stay on screen under a notice.
  if (failure && (!result || failure.type === 'servicesDisabled')) {
    return (
      <Screen>
        <LargeTitleHeader title="Nearby" />
        <SearchFailureState {...props} failure={failure} />
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.header}>
        <LargeTitleHeader
          title="Nearby"
          actions={isMapAvailable && <ModeSwitch mode={mode} onChange={onChangeMode} />}
        />
      </View>
      {result && isMapAvailable && mode === 'map' ? (
        <NearbyMap {...props} result={result} />
      ) : (
        <>
          <RadiusCard {...props} variant="inline" />
          {result ? <NearbyList {...props} result={result} /> : <PersonListSkeleton />}
        </>
      )}
    </Screen>
  );
}

// The map extends beneath the header.
const styles = StyleSheet.create({ header: { zIndex: 1 } });
