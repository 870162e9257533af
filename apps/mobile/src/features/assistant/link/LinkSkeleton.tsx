import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '../../../ui/FormScrollView';
import { RowContainer } from '../../../ui/RowContainer';
import { Section } from '../../../ui/Section';
import { Skeleton } from '../../../ui/Skeleton';
import { STATUS_ROW_HEIGHT } from '../../../ui/StatusRow';
import { RADII, SIZES } from '../../../ui/theme';
import { UsageTips } from './UsageTips';

/** The layout of `LinkDetails`. The tips do not depend on the status, so they show at once. */
export function LinkSkeleton(): ReactElement {
  return (
    <FormScrollView>
      <View accessible role="progressbar" aria-label="Loading">
        <Section>
          <RowContainer style={styles.accountRow}>
            <Skeleton width={44} height={44} />
            <View style={styles.accountText}>
              <Skeleton width="70%" height={14} />
              <Skeleton width="50%" height={11} />
            </View>
            <Skeleton width={80} height={22} />
          </RowContainer>
        </Section>
      </View>
      <Skeleton width="100%" height={SIZES.control} radius={RADII.control} />
      <UsageTips />
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  accountRow: { minHeight: STATUS_ROW_HEIGHT },
  accountText: { flex: 1, gap: 8 },
});
