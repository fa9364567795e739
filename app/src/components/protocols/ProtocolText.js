import Markdown from "react-native-markdown-display";
import { colors, fonts, space, textStyles } from "../../constant/theme";
import { parserFor } from "./protocolMarkdown";

const heading = (text) => ({ ...text, marginTop: space.m });

const STYLES = {
  body: textStyles.body,
  heading1: heading(textStyles.title),
  ...Object.fromEntries(
    [2, 3, 4, 5, 6].map((level) => [
      `heading${level}`,
      heading(textStyles.heading),
    ]),
  ),
  strong: { fontFamily: fonts.strong, fontWeight: "normal" },
  thead: { fontFamily: fonts.strong },
  table: { borderColor: colors.inputBorder, marginVertical: space.s },
  tr: { borderColor: colors.divider },
};

const ProtocolText = ({ body }) => (
  <Markdown markdownit={parserFor(body)} style={STYLES}>
    {body}
  </Markdown>
);

export default ProtocolText;
