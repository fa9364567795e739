import Notice from "../common/Notice";
import AppText from "../common/AppText";
import useValueText from "./useValueText";

/** What another admin saved in the fields that this one is about to overwrite. */
const ClashNotice = ({ fields, record }) => {
  const valueText = useValueText();
  if (fields.length === 0) return null;
  return (
    <Notice tone="warning" text="Saving will replace what they entered:">
      {fields.map(({ name, label }) => (
        <AppText key={name} numberOfLines={3}>
          {label}: {valueText(record[name])}
        </AppText>
      ))}
    </Notice>
  );
};

export default ClashNotice;
