import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { StackHeader } from './StackHeader';
import { BAR_LINE_PROPS, Text } from './Text';
import { SIZES } from './theme';

interface PickerHeaderProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  hasSelection: boolean;
  isSubmitting?: boolean;
  onSubmit: () => void;
  onBack: () => void;
}

/** The header of a list in which the user selects several rows and then submits them. */
export function PickerHeader(props: PickerHeaderProps): ReactElement {
  const submitButton = (
    <Button
      label={props.submitLabel}
      isCompact
      isDisabled={!props.hasSelection}
      isLoading={props.isSubmitting}
      onPress={props.onSubmit}
      style={styles.submitButton}
    />
  );
  return (
    <StackHeader actions={submitButton} onBack={props.onBack}>
      <Text role="heading" variant="headline" {...BAR_LINE_PROPS}>
        {props.title}
      </Text>
      <Text variant="footnote" color="secondaryText" {...BAR_LINE_PROPS}>
        {props.subtitle}
      </Text>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginEnd: 12, paddingHorizontal: 18, borderRadius: SIZES.touchTarget / 2 },
});
