import { HOUR_MS } from '@all-one/protocol';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SIZES } from '../../../ui/theme';

export interface InviteCodeCardProps {
  code: string;
  remainingMs: number;
  isRenewing: boolean;
  onShare: () => void;
  onCopy: () => void;
  onRenew: () => void;
}

function describeValidity(remainingMs: number): string {
  if (remainingMs <= 0) return 'This code has expired.';
  const hourCount = Math.round(remainingMs / HOUR_MS);
  const expiry = hourCount > 1 ? `in ${hourCount} hours` : 'soon';
  return `Anyone with this code can join.\nIt expires ${expiry}.`;
}

export function InviteCodeCard(props: InviteCodeCardProps): ReactElement {
  const styles = useStyles();
  const isExpired = props.remainingMs <= 0;
  return (
    <View style={styles.card}>
      <View>
        <Text
          variant="largeTitle"
          align="center"
          color={isExpired ? 'secondaryText' : 'accent'}
          maxFontSizeMultiplier={1}
          style={[styles.code, isExpired && styles.expiredCode]}
        >
          {props.code}
        </Text>
        <Text
          variant="footnote"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {describeValidity(props.remainingMs)}
        </Text>
      </View>
      {isExpired ? (
        <Button
          label="Get a new code"
          icon={RefreshCw}
          isCompact
          isLoading={props.isRenewing}
          onPress={props.onRenew}
        />
      ) : (
        <View style={styles.buttons}>
          <Button
            label="Share"
            icon={Share}
            isCompact
            onPress={props.onShare}
            style={styles.button}
          />
          <Button
            label="Copy"
            icon={Copy}
            variant="tinted"
            isCompact
            onPress={props.onCopy}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 14,
    marginHorizontal: SIZES.screenMargin,
    marginBottom: 12,
    padding: SIZES.screenMargin,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADII.card,
    backgroundColor: colors.cardBackground,
  },
  code: { marginVertical: 4, letterSpacing: 2 },
  expiredCode: { textDecorationLine: 'line-through' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%' },
}));
