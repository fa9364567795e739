import { useReducer, useRef } from "react";
import { WebView } from "react-native-webview";

/** pdf.js in a page that can reach no network. Its 2 MB are read only when a PDF is opened. */
const PdfView = ({ base64 }) => {
  const view = useRef(null);
  const [life, restart] = useReducer((count) => count + 1, 0);
  return (
    <WebView
      key={life}
      ref={view}
      testID="pdf"
      source={require("../../../pdfViewer/dist/page.json")}
      incognito
      // Anything outside this list would open in the phone's browser, so it is refused below instead.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onLoad={() =>
        view.current.injectJavaScript(`showPdf("${base64}"); true;`)
      }
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
    />
  );
};

export default PdfView;
