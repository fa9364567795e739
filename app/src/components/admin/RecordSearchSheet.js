import { StyleSheet, View, useWindowDimensions } from "react-native";
import { colors, space } from "../../constant/theme";
import EmptyState from "../common/EmptyState";
import QueryState from "../common/QueryState";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";
import MoreButton from "./MoreButton";
import RecordCard from "./RecordCard";
import useSearch from "./useSearch";

const RecordSearchSheet = ({ description, onPick, onClose }) => {
  const { query, box, text } = useSearch(description);
  // A steady height keeps the search box still as results come and go.
  const minHeight = useWindowDimensions().height * 0.6;
  const nothing = text
    ? `No ${description.noun} matches "${text}".`
    : `There are no ${description.noun}s yet. Add one in the Admin tab.`;
  return (
    <Sheet title={`Choose a ${description.noun}`} onClose={onClose}>
      <TextField autoFocus {...box} />
      <View style={[styles.results, { minHeight }]}>
        <QueryState query={query}>
          {(records) =>
            records.length === 0 ? (
              <EmptyState icon="search-outline" text={nothing} />
            ) : (
              records.map((record) => (
                <RecordCard
                  key={record.id}
                  description={description}
                  record={record}
                  style={styles.onWhite}
                  onPress={() => onPick(record)}
                />
              ))
            )
          }
        </QueryState>
        <MoreButton query={query} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  results: { gap: space.m },
  onWhite: { borderWidth: 1, borderColor: colors.divider },
});

export default RecordSearchSheet;
