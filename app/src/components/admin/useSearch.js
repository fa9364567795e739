import { useEffect, useState } from "react";
import { NAME_LENGTH } from "@bedside/rules/forms/fields";
import { searchQuery } from "../../services/recordService";
import usePages from "./usePages";

const TYPING_PAUSE_MS = 250;

/** Searches a kind of record on the server. `box` is the props of its TextField. */
const useSearch = ({ topic, noun, searchBy }, filters) => {
  const [typed, setTyped] = useState("");
  const [text, setText] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return {
    text,
    query: usePages(searchQuery(topic, { ...filters, text })),
    box: {
      "aria-label": `Search ${noun}s`,
      placeholder: `Search by ${searchBy}`,
      inputMode: "search",
      autoCapitalize: "none",
      maxLength: NAME_LENGTH,
      value: typed,
      onChange: setTyped,
    },
  };
};

export default useSearch;
