import { useEffect, useState } from "react";
import { createKeystrokeReader } from "./keystrokes";

const GROUP_SEPARATOR = "\u001d";

const characterOf = ({ key, ctrlKey, altKey, metaKey }) => {
  if (ctrlKey && key === "]") return GROUP_SEPARATOR;
  const shortcut = metaKey || (ctrlKey && !altKey);
  return key.length === 1 && !shortcut ? key : "";
};

/** Listens to the page for scanners that type. */
const HardwareScanner = ({ onCode }) => {
  const [reader] = useState(createKeystrokeReader);
  useEffect(() => {
    const listen = (keystroke) => {
      const { key, target, timeStamp } = keystroke;
      if (target.matches("input, textarea, select")) return;
      if (key !== "Enter" && key !== "Tab") {
        reader.add(characterOf(keystroke), timeStamp);
        return;
      }
      const code = reader.finish(timeStamp);
      if (!code) return;
      // The scanner's Enter must not press whichever button has the focus.
      keystroke.preventDefault();
      keystroke.stopPropagation();
      onCode(code);
    };
    document.addEventListener("keydown", listen, true);
    return () => document.removeEventListener("keydown", listen, true);
  }, [reader, onCode]);
  return null;
};

export default HardwareScanner;
