import { MarkdownIt } from "react-native-markdown-display";

const BOLD = /^\*\*(?=\S)([^*\n]*[^*\s])\*\*(?![\p{L}\p{N}*])/u;
const BEFORE_BOLD = /[\s(]/;

/** `**bold**` between whole words. Any other asterisk may be arithmetic. */
const bold = (state, silent) => {
  const { src, pos, posMax } = state;
  if (pos > 0 && !BEFORE_BOLD.test(src[pos - 1])) return false;
  const match = BOLD.exec(src.slice(pos, posMax));
  if (!match) return false;
  if (!silent) {
    state.push("strong_open", "strong", 1);
    state.push("text", "", 0).content = match[1];
    state.push("strong_close", "strong", -1);
  }
  state.pos += match[0].length;
  return true;
};

// Most of Markdown changes what a clinician typed: it drops the sign of "> 5" and "+ 2",
// renumbers lists, and reads "2*3*4" as emphasis. So only what is safe is turned on.
const parserWith = (blocks) => {
  const parser = MarkdownIt("zero").enable(blocks);
  parser.inline.ruler.push("bold", bold);
  return parser;
};
const withTables = parserWith(["heading", "table"]);
const withoutTables = parserWith(["heading"]);

const wordsIn = (text) => text.replace(/[^\p{L}\p{N}]/gu, "");

/** The parser for a protocol. A ragged table would lose its extra cells, so it stays as text. */
export const parserFor = (body) => {
  const shown = withTables.parse(body, {}).map(({ content }) => content);
  return wordsIn(shown.join("")) === wordsIn(body) ? withTables : withoutTables;
};
