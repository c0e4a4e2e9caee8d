import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DividedList } from '@/src/components/layout/DividedList';
import { SPACING } from '@/src/shared/theme/metrics';
import { Card } from './Card';

interface RowCardProps {
  children: ReactNode;
}

/** A card of `ListRow`s with dividers between them. */
export function RowCard({ children }: RowCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xxs },
});
