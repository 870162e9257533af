import type { NearbyResult } from '@all-one/client';
import { MAX_NEARBY_RADIUS_KM, type NearbyUser } from '@all-one/protocol';
import { FlashList } from '@shopify/flash-list';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Telescope from 'lucide-react-native/icons/telescope';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconNote } from '../../../ui/IconNote';
import { SIZES, useTheme } from '../../../ui/theme';
import { NearbyEmptyState } from '../NearbyEmptyState';
import { NearbyUserRow } from './NearbyUserRow';

export interface NearbyListProps {
  result: NearbyResult;
  isRefreshing: boolean;
  isDisablingDiscovery: boolean;
  onRefresh: () => void;
  onChangeRadius: (radiusKm: number) => void;
  onOpenUser: (user: NearbyUser) => void;
  onDisableDiscovery: () => void;
}

export function NearbyList(props: NearbyListProps): ReactElement {
  const { result, isRefreshing, onRefresh, onOpenUser, onDisableDiscovery } = props;
  const { colors } = useTheme();
  const hideButton = (
    <Button
      label="Hide me from Nearby"
      variant="plain"
      isCompact
      isLoading={props.isDisablingDiscovery}
      onPress={onDisableDiscovery}
    />
  );

  if (result.users.length === 0) {
    return (
      <NearbyEmptyState
        icon={Telescope}
        title={`Nobody within ${result.search.radiusKm} km`}
        description="People show up here when they open Nearby too."
      >
        <NextSearchButton {...props} />
        {hideButton}
      </NearbyEmptyState>
    );
  }
  return (
    <FlashList
      data={result.users}
      keyExtractor={(user) => user.userId}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <NearbyUserRow user={item} onPress={onOpenUser} />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.secondaryText}
          colors={[colors.accent]}
          progressBackgroundColor={colors.cardBackground}
          onRefresh={onRefresh}
        />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <IconNote icon={ShieldCheck} text="Others see your distance, never your position." />
          {hideButton}
        </View>
      }
    />
  );
}

function NextSearchButton({
  result,
  isRefreshing,
  onRefresh,
  onChangeRadius,
}: NearbyListProps): ReactElement {
  return result.search.radiusKm < MAX_NEARBY_RADIUS_KM ? (
    <Button
      label={`Search within ${MAX_NEARBY_RADIUS_KM} km`}
      onPress={() => onChangeRadius(MAX_NEARBY_RADIUS_KM)}
    />
  ) : (
    <Button label="Search again" icon={RotateCw} isLoading={isRefreshing} onPress={onRefresh} />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: 2, padding: SIZES.screenMargin },
});
