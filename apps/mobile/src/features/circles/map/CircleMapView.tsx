import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MAP_SHADOW, RADII, SIZES } from '../../../ui/theme';
import { CircleMapHeader, type CircleMapHeaderProps } from './CircleMapHeader';
import { CirclePanel, type CirclePanelProps } from './CirclePanel';
import { MemberMap, type MemberMapProps } from './MemberMap';

/** Fits the switch and three members. */
const PANEL_CONTENT_HEIGHT = 292;
const MAX_PANEL_FRACTION = 0.45;

export interface CircleMapViewProps extends CircleMapHeaderProps, MemberMapProps, CirclePanelProps {
  hasMap: boolean;
}

export function CircleMapView(props: CircleMapViewProps): ReactElement {
  const [height, setHeight] = useState(useWindowDimensions().height);
  if (!props.hasMap) return <ListLayout {...props} />;
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {/* A covered screen can have height 0, which breaks the map and sheet until a remount. */}
      {height > 0 && <MapLayout {...props} height={height} />}
    </View>
  );
}

function MapLayout({ height, ...props }: CircleMapViewProps & { height: number }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const panelHeight = Math.min(PANEL_CONTENT_HEIGHT + insets.bottom, height * MAX_PANEL_FRACTION);

  function selectMember(userId: string | undefined): void {
    sheetRef.current?.collapse();
    props.onSelectMember(userId);
  }

  return (
    <Screen>
      <MemberMap {...props} panelHeight={panelHeight} />
      <CircleMapHeader {...props} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        animateOnMount={false}
        enableDynamicSizing={false}
        snapPoints={[panelHeight, '100%']}
        topInset={insets.top + SIZES.header}
        backgroundComponent={null}
        style={styles.sheet}
        handleIndicatorStyle={styles.handle}
      >
        {/* The key resets the scroll offset when the selection changes. */}
        <BottomSheetScrollView
          key={props.selectedUserId}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
          <CirclePanel {...props} onSelectMember={selectMember} />
        </BottomSheetScrollView>
      </BottomSheet>
    </Screen>
  );
}

function ListLayout(props: CircleMapViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <CircleMapHeader {...props} />
      <ScrollView contentContainerStyle={styles.list}>
        <CirclePanel {...props} />
        <Text variant="footnote" color="secondaryText" align="center" style={styles.note}>
          {
            "The map isn't available on this phone. Directions opens a member's location in your maps app."
          }
        </Text>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + 8 }]}>
        {props.onStartSos && (
          <Button
            label="SOS"
            aria-label="Send an SOS"
            icon={Siren}
            variant="destructive"
            onPress={props.onStartSos}
            style={styles.footerButton}
          />
        )}
        <Button
          label="Places"
          icon={MapPinHouse}
          variant="tinted"
          onPress={props.onOpenGeofences}
          style={styles.footerButton}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    boxShadow: MAP_SHADOW,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.cardBackground,
  },
  handle: { width: 36, height: 5, backgroundColor: colors.separator },
  list: { paddingTop: 8 },
  note: { padding: 24 },
  footer: { flexDirection: 'row', gap: 8, paddingHorizontal: SIZES.screenMargin, paddingTop: 8 },
  footerButton: { flex: 1 },
}));
