import { MAX_NEARBY_RADIUS_KM, MIN_NEARBY_RADIUS_KM } from '@all-one/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '../../../ui/Slider';
import { BAR_LINE_PROPS, Text } from '../../../ui/Text';

interface RadiusSliderProps {
  radiusKm: number;
  statusText?: string;
  /** Called when the user releases the slider. */
  onChange: (radiusKm: number) => void;
}

export function RadiusSlider({ radiusKm, statusText, onChange }: RadiusSliderProps): ReactElement {
  const [draggedKm, setDraggedKm] = useState<number | null>(null);
  const valueText = `${draggedKm ?? radiusKm} km`;

  function handleRelease(releasedKm: number): void {
    setDraggedKm(null);
    onChange(releasedKm);
  }

  return (
    <View>
      <View style={styles.labels}>
        <Text {...BAR_LINE_PROPS} variant="headline">
          Within {valueText}
        </Text>
        <Text {...BAR_LINE_PROPS} aria-live="polite" variant="footnote" color="secondaryText">
          {statusText}
        </Text>
      </View>
      <Slider
        label="Radius"
        value={radiusKm}
        valueText={valueText}
        minValue={MIN_NEARBY_RADIUS_KM}
        maxValue={MAX_NEARBY_RADIUS_KM}
        step={1}
        onChange={setDraggedKm}
        onRelease={handleRelease}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
