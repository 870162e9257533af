import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/IconButton';

/** A filled button with the height of the composer's input. */
export function ComposerButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton {...props} variant="filled" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { padding: 0 },
});
