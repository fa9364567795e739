import { StyleSheet, View } from "react-native";
import MoreButton from "../../components/admin/MoreButton";
import RecordCard from "../../components/admin/RecordCard";
import useSearch from "../../components/admin/useSearch";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import ItemList from "../../components/common/ItemList";
import Screen from "../../components/common/Screen";
import TextField from "../../components/common/TextField";
import { column, space } from "../../constant/theme";
import useRead from "../../hooks/useRead";
import { openScreen } from "../../navigation/navigationRef";
import { recordQuery } from "../../services/recordService";

/** With a `patientId`, it lists that patient's records, and a new one starts with the patient. */
const RecordListScreen = ({ description, route }) => {
  const { name, noun, menu, opens } = description;
  const { patientId } = route.params ?? {};
  const { query, box, text } = useSearch(description, { patientId });
  const patient = useRead(recordQuery("patients", patientId));
  return (
    <Screen
      title={menu.title}
      patient={patient.data}
      top={
        <View style={styles.search}>
          <TextField {...box} />
        </View>
      }
      query={query}
      scroll={false}
      footer={
        <Button
          title={`New ${noun}`}
          icon="add"
          onPress={() => openScreen(`${name}Form`, { draft: { patientId } })}
        />
      }
    >
      {(records) => (
        <ItemList
          items={records}
          empty={
            <EmptyState
              icon={menu.icon}
              text={text ? `No ${noun} matches "${text}".` : `No ${noun}s yet.`}
            />
          }
          renderItem={(record) => (
            <RecordCard
              description={description}
              record={record}
              onPress={() => openScreen(opens, { id: record.id })}
            />
          )}
          ListFooterComponent={<MoreButton query={query} />}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { ...column, paddingHorizontal: space.l, paddingTop: space.l },
});

export default RecordListScreen;
