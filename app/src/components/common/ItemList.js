import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { space } from "../../constant/theme";

const Gap = () => <View style={styles.gap} />;
const keyOf = (item) => item.id;

/** A recycled list of cards, for a Screen with `scroll={false}`. Other props go to FlashList. */
const ItemList = ({ items, renderItem, header, empty, ...props }) => (
  <FlashList
    data={items}
    keyExtractor={keyOf}
    renderItem={({ item, index }) => renderItem(item, index)}
    ItemSeparatorComponent={Gap}
    ListHeaderComponent={
      header ? <View style={styles.header}>{header}</View> : null
    }
    ListEmptyComponent={empty}
    contentContainerStyle={styles.content}
    keyboardShouldPersistTaps="handled"
    // A new STAT order or critical result goes in at the top, and must be seen there.
    maintainVisibleContentPosition={{ disabled: true }}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: { padding: space.l },
  header: { gap: space.m, paddingBottom: space.m },
  gap: { height: space.m },
});

export default ItemList;
