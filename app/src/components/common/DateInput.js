import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import DatePicker from "react-native-date-picker";
import { dateText } from "@bedside/rules/time";
import { TARGET, inputBox } from "../../constant/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";

/** The only use of the date picker. It works in UTC, so the phone's zone shifts nothing. */
const DateInput = ({
  label,
  value,
  startAt,
  withTime,
  clearable,
  onChange,
}) => {
  const [picking, setPicking] = useState(false);
  const [date, time] = (value || startAt).split("T");
  const shown = value ? [dateText(date), time].join(" ").trim() : "Choose…";
  return (
    <View style={inputBox}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        onPress={() => setPicking(true)}
        style={styles.value}
      >
        <AppText>{shown}</AppText>
      </Pressable>
      {clearable && value ? (
        <IconButton
          icon="close"
          label={`Clear ${label}`}
          onPress={() => onChange(null)}
        />
      ) : null}
      {picking && (
        <DatePicker
          modal
          open
          title={label}
          mode={withTime ? "datetime" : "date"}
          locale="en-GB"
          is24hourSource="locale"
          timeZoneOffsetInMinutes={0}
          date={new Date(`${date}T${time ?? "12:00"}Z`)}
          onConfirm={(picked) => {
            setPicking(false);
            onChange(picked.toISOString().slice(0, withTime ? 16 : 10));
          }}
          onCancel={() => setPicking(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: TARGET - 2, justifyContent: "center" },
});

export default DateInput;
