import { useEffect, useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { reportForm } from "@bedside/rules/forms/result";
import useSchemaForm from "../../hooks/useSchemaForm";
import { enterReport } from "../../services/resultService";

/** Saves a report, then shows its result, where the sender sees whom it reached. */
const useReportForm = (defaultValues) => {
  const navigation = useNavigation();
  const [savedId, setSavedId] = useState(null);
  const form = useSchemaForm({
    schema: reportForm,
    defaultValues,
    send: enterReport,
    onDone: ({ items }) =>
      setSavedId((items.find(({ critical }) => critical) ?? items[0]).id),
  });
  // After the render that lifts the guard against leaving.
  useEffect(() => {
    if (savedId) navigation.replace("CriticalResult", { resultId: savedId });
  }, [savedId, navigation]);
  return { ...form, unsaved: form.formState.isDirty && !savedId };
};

export default useReportForm;
