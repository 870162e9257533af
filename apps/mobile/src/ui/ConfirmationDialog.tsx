import { createContext, use, type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Text } from './Text';
import { createThemedStyles, FLOATING_SHADOW, RADII } from './theme';
import { useHasLargeText } from './use-has-large-text';

/** A native modal covers every view, so it must be hidden for another view to be seen. */
export const DialogsHiddenContext = createContext(false);

export interface ConfirmationState {
  isOpen: boolean;
  isConfirming?: boolean;
  /** Why the confirmed action failed. A toast would be hidden behind the dialog. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

interface ConfirmationDialogProps extends ConfirmationState {
  title: string;
  description: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export function ConfirmationDialog({
  isOpen,
  title,
  description,
  confirmLabel,
  isDestructive = false,
  isConfirming = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps): ReactElement {
  const styles = useStyles();
  const isHidden = use(DialogsHiddenContext);
  const paddingHorizontal = useHasLargeText() ? 8 : 24;
  return (
    <Modal
      visible={isOpen && !isHidden}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView
        bounces={false}
        style={styles.backdrop}
        contentContainerStyle={[styles.container, { paddingHorizontal }]}
      >
        <View style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="subhead" color="secondaryText">
            {description}
          </Text>
          {error !== undefined && <InlineError message={error} />}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isConfirming}
              onPress={onConfirm}
            />
            <Button label="Cancel" variant="plain" onPress={onCancel} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 64,
  },
  dialog: {
    gap: 8,
    width: '100%',
    maxWidth: 330,
    padding: 22,
    paddingBottom: 10,
    borderRadius: RADII.sheet,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  },
  actions: { gap: 4, marginTop: 12 },
}));
