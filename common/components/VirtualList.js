import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';

const getId = (item) => item.id;
// FlashList otherwise follows the first visible row to its new position after a sort or filter.
const FIXED_SCROLL_POSITION = { disabled: true };

/** A recycling list with the page's margins. Items need an `id`. */
export default function VirtualList(listProps) {
  return (
    <FlashList
      testID="long-list"
      keyExtractor={getId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.page },
});
