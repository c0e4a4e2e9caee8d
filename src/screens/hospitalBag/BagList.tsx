import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { FLOATING_ACTIONS_CLEARANCE } from '@/src/components/buttons/FloatingActions';
import { PressableView } from '@/src/components/buttons/PressableView';
import { CardSlice } from '@/src/components/cards/CardSlice';
import { CheckRow } from '@/src/components/fields/CheckRow';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import { Icon } from '@/src/components/text/Icon';
import { BAG_CATEGORIES } from '@/src/shared/hospitalBag/bagItemRecord';
import { formatBagItemTitle, type BagItemFields } from '@/src/shared/hospitalBag/bagList';
import { BAG_CATEGORY_NAMES } from '@/src/shared/hospitalBag/bagSuggestions';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import { BagProgressPanel } from './BagProgressPanel';

/** It counts each section's heading and end as a row too. */
const INITIAL_ROW_COUNT = 11;

interface BagRowProps extends BagItemFields {
  onChange: (item: BagItemFields) => void;
}

/** The item's fields are separate props, so that a tap renders only its own row again. */
const BagRow = memo(function BagRow({ onChange, ...item }: BagRowProps): ReactElement {
  const navigation = useRootNavigation();
  const itemTitle = formatBagItemTitle(item);

  return (
    <View style={styles.row}>
      <View style={styles.check}>
        <CheckRow
          title={itemTitle}
          isChecked={item.isPacked === 1}
          onChange={(isPacked) => onChange({ ...item, isPacked: isPacked ? 1 : 0 })}
        />
      </View>
      <PressableView
        aria-label={t`Edit: ${itemTitle}`}
        onPress={() => navigation.navigate('BagItemEditor', { itemId: item.id })}
        style={styles.edit}
      >
        <Icon name="dots-horizontal" size={20} color="textSecondary" />
      </PressableView>
    </View>
  );
});

interface BagListProps extends Pick<BagRowProps, 'onChange'> {
  items: BagItemFields[];
}

export function BagList({ items, onChange }: BagListProps): ReactElement {
  const sections = BAG_CATEGORIES.map((category) => ({
    key: category,
    data: items.filter((item) => item.category === category),
  })).filter(({ data }) => data.length > 0);

  return (
    <SectionList
      testID="bag-list"
      sections={sections}
      ListHeaderComponent={<BagProgressPanel items={items} />}
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <SectionHeading title={t(BAG_CATEGORY_NAMES[section.key])} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
          <BagRow {...item} onChange={onChange} />
        </CardSlice>
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingBottom: FLOATING_ACTIONS_CLEARANCE },
  heading: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row' },
  check: { flex: 1 },
  edit: { width: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});
