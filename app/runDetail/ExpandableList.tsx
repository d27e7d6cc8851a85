import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/spacing';

const COLLAPSED_ITEM_COUNT = 6;
/** A list is not collapsed to hide only a few items. */
const MIN_COLLAPSIBLE_ITEM_COUNT = 10;

interface ExpandableListProps<Item> {
  items: Item[];
  expandTitle: string;
  renderItem(item: Item, index: number): ReactElement;
}

/** The rows that end a card. A long list shows its first rows and a button for the rest. */
export function ExpandableList<Item>({
  items,
  expandTitle,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = items.length >= MIN_COLLAPSIBLE_ITEM_COUNT;
  const visibleItems = isCollapsible && !isExpanded ? items.slice(0, COLLAPSED_ITEM_COUNT) : items;
  return (
    <View style={styles.list}>
      {visibleItems.map((item, index) => (
        <View key={index} accessible style={styles.row}>
          {renderItem(item, index)}
        </View>
      ))}
      {isCollapsible && (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <AppText variant="label" color={colors.accent} isCentered>
            {isExpanded ? getText('runDetail.showFewer') : expandTitle}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  pressed: { backgroundColor: colors.highlight },
});
