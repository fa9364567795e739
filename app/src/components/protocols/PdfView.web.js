const FILL = { flex: 1, border: 0 };

const PdfView = ({ base64 }) => (
  <iframe
    title="Protocol PDF"
    src="/pdf/viewer.html"
    onLoad={({ target }) => target.contentWindow.showPdf?.(base64)}
    style={FILL}
  />
);

export default PdfView;
