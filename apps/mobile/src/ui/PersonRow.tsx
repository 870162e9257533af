import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowContainer, type RowContainerProps } from './RowContainer';
import { Text } from './Text';
import { useHasLargeText } from './use-has-large-text';

export const PERSON_ROW_AVATAR_SIZE = 46;

interface PersonRowProps extends Omit<RowContainerProps, 'children'> {
  /** An avatar of PERSON_ROW_AVATAR_SIZE. */
  avatar: ReactNode;
  title: string;
  subtitle?: string | null;
  trailing?: ReactNode;
}

export function PersonRow({
  avatar,
  title,
  subtitle,
  trailing,
  ...containerProps
}: PersonRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <RowContainer {...containerProps}>
      {avatar}
      <View style={styles.content}>
        <View style={[styles.text, hasLargeText && styles.largeText]}>
          <Text
            variant="headline"
            align="left"
            numberOfLines={hasLargeText ? 2 : 1}
            directionFrom={title}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="subhead"
              color="secondaryText"
              align="left"
              numberOfLines={1}
              directionFrom={subtitle}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  text: { flex: 1 },
  // A wide `trailing` wraps below the text.
  largeText: { minWidth: 140 },
});
