import { testCodeChanges, testCodeForm } from "@bedside/rules/forms/testCode";
import PickerField from "../../components/common/PickerField";
import useRead from "../../hooks/useRead";
import { wholeListQuery } from "../../services/recordService";
import { describe } from "../admin/records/describe";

const TubeField = (props) => {
  const { data: tubes = [] } = useRead(wholeListQuery("tubes"));
  const names = new Set([...tubes.map(({ name }) => name), props.value]);
  const options = [...names]
    .filter(Boolean)
    .map((name) => ({ value: name, label: name }));
  return <PickerField {...props} options={options} />;
};

export default describe({
  noun: "test code",
  topic: "test-codes",
  name: "TestCode",
  opens: "TestCodeForm",
  menu: {
    section: "Catalogue",
    title: "Test codes",
    detail: "The tube for each lab order from the hospital feed",
    icon: "flask-outline",
  },
  form: testCodeForm,
  changes: testCodeChanges,
  summarise: ({ code, name, tubeType, volumeMl }) => ({
    title: name,
    details: [`Code ${code}`, `${tubeType} · ${volumeMl} mL`],
  }),
  fields: [
    {
      name: "code",
      label: "Code",
      required: true,
      autoCapitalize: "characters",
      hint: "As the hospital's record sends it, in OBR-4.",
    },
    { name: "name", label: "Name", required: true },
    { name: "tubeType", label: "Tube", type: TubeField, required: true },
    { name: "volumeMl", label: "Volume in mL", type: "number", required: true },
  ],
});
