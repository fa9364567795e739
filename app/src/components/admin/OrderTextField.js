import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import useRead from "../../hooks/useRead";
import { recordQuery } from "../../services/recordService";
import TextField from "../common/TextField";

const useSubject = () => {
  const [kind, medicationId, test] = useWatch({
    name: ["kind", "medOrder.medicationId", "specimenOrder.test"],
  });
  const medication = useRead(recordQuery("medications", medicationId)).data;
  return { med: medication?.name, lab: test }[kind] ?? "";
};

/** Starts with the drug or the test and follows it, keeping whatever was typed after it. */
const OrderTextField = (field) => {
  const subject = useSubject();
  const previous = useRef("");
  const { value, onChange } = field;
  useEffect(() => {
    const old = previous.current;
    if (subject === old) return;
    previous.current = subject;
    const text = value ?? "";
    // With no subject yet, a leading space is where the last one was taken out.
    const follows = old ? text.startsWith(old) : /^( |$)/.test(text);
    if (follows) onChange(subject + text.slice(old.length));
  }, [subject, value, onChange]);
  return <TextField multiline {...field} />;
};

export default OrderTextField;
