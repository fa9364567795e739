import { useState } from "react";
import { StyleSheet, View } from "react-native";
import useRead from "../../hooks/useRead";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Field from "../common/Field";
import IconButton from "../common/IconButton";
import Row from "../common/Row";
import RecordCard from "./RecordCard";
import RecordSearchSheet from "./RecordSearchSheet";

const Chosen = ({ description, id, onRemove }) => {
  const { data, error } = useRead(description.queryOf(id));
  const title = data?.[description.titleKey] ?? description.noun;
  return (
    <Row gap={0}>
      <View style={styles.record}>
        {data ? (
          <RecordCard description={description} record={data} />
        ) : (
          <AppText variant="secondary">{error?.message ?? "Loading…"}</AppText>
        )}
      </View>
      <IconButton icon="close" label={`Remove ${title}`} onPress={onRemove} />
    </Row>
  );
};

/** Holds the id of a record found by searching the server or, with `multiple`, a list of ids. */
const RecordField = ({ of, value, onChange, multiple, prompt, ...field }) => {
  const [searching, setSearching] = useState(false);
  const ids = [value ?? []].flat();
  const without = (id) => ids.filter((other) => other !== id);
  const pick = ({ id }) => {
    setSearching(false);
    onChange(multiple ? [...without(id), id] : id);
  };
  const remove = (id) => onChange(multiple ? without(id) : null);
  return (
    <Field {...field}>
      {ids.map((id) => (
        <Chosen key={id} description={of} id={id} onRemove={() => remove(id)} />
      ))}
      {(multiple || ids.length === 0) && (
        <Button
          title={prompt ?? `Choose a ${of.noun}`}
          icon="search"
          variant="outline"
          onPress={() => setSearching(true)}
        />
      )}
      {searching && (
        <RecordSearchSheet
          description={of}
          onPick={pick}
          onClose={() => setSearching(false)}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({ record: { flex: 1 } });

export default RecordField;
