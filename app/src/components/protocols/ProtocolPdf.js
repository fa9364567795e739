import useFile from "../../hooks/useFile";
import { protocolPdfPath } from "../../services/protocolService";
import QueryState from "../common/QueryState";
import PdfView from "./PdfView";

const ProtocolPdf = ({ protocol }) => {
  const file = useFile(protocolPdfPath(protocol), protocol.pdfFileId);
  return (
    <QueryState query={file}>
      {(base64) => <PdfView key={protocol.pdfFileId} base64={base64} />}
    </QueryState>
  );
};

export default ProtocolPdf;
