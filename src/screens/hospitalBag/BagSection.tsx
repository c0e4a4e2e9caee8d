import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { RowCard } from '@/src/components/cards/RowCard';
import { CheckRow } from '@/src/components/fields/CheckRow';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import { Icon } from '@/src/components/text/Icon';
import { formatBagItemTitle, type BagItemFields } from '@/src/shared/hospitalBag/bagList';
import { MIN_TOUCH_SIZE } from '@/src/shared/theme/metrics';

interface BagSectionProps {
  title: string;
  items: BagItemFields[];
  onChange: (item: BagItemFields) => void;
  onEdit: (itemId: string) => void;
}

export function BagSection({ title, items, onChange, onEdit }: BagSectionProps): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowCard>
        {items.map((item) => {
          const itemTitle = formatBagItemTitle(item);
          return (
            <View key={item.id} style={styles.row}>
              <View style={styles.check}>
                <CheckRow
                  title={itemTitle}
                  isChecked={item.isPacked === 1}
                  onChange={(isPacked) => onChange({ ...item, isPacked: isPacked ? 1 : 0 })}
                />
              </View>
              <PressableView
                aria-label={t`Edit: ${itemTitle}`}
                onPress={() => onEdit(item.id)}
                style={styles.edit}
              >
                <Icon name="dots-horizontal" size={20} color="textSecondary" />
              </PressableView>
            </View>
          );
        })}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  check: { flex: 1 },
  edit: { width: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});
