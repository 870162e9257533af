import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowContainer } from '../../ui/RowContainer';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';

interface SectionSkeletonProps {
  title?: string;
  rowCount: number;
}

export function SectionSkeleton({ title, rowCount }: SectionSkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Section title={title}>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowContainer key={index}>
            <Skeleton width={`${55 - index * 10}%`} height={13} />
          </RowContainer>
        ))}
      </Section>
    </View>
  );
}
