import { useState } from "react";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import FilterTabs from "../../components/common/FilterTabs";
import Screen from "../../components/common/Screen";
import ProtocolPdf from "../../components/protocols/ProtocolPdf";
import ProtocolText from "../../components/protocols/ProtocolText";
import useRead from "../../hooks/useRead";
import { protocolQuery } from "../../services/protocolService";

const FORMS = [
  { value: "text", label: "Text" },
  { value: "pdf", label: "PDF" },
];

const ProtocolScreen = ({ route }) => {
  const query = useRead(protocolQuery(route.params.protocolId));
  const { title = "Protocol", body, pdfFileId } = query.data ?? {};
  const [form, setForm] = useState("text");
  const showPdf = Boolean(pdfFileId) && (form === "pdf" || !body);
  return (
    <Screen
      title={title}
      query={query}
      scroll={!showPdf}
      top={
        body && pdfFileId ? (
          <FilterTabs options={FORMS} value={form} onChange={setForm} />
        ) : null
      }
    >
      {(protocol) => {
        if (showPdf) return <ProtocolPdf protocol={protocol} />;
        if (!body)
          return (
            <EmptyState text="This protocol is empty. Tell your administrator." />
          );
        return (
          <Card>
            <ProtocolText body={body} />
          </Card>
        );
      }}
    </Screen>
  );
};

export default ProtocolScreen;
