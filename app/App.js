import { useEffect } from "react";
import AppShell from "./src/navigation/AppShell";
import { deleteLeftoverFiles } from "./src/services/temporaryFiles";

const App = () => {
  useEffect(deleteLeftoverFiles, []);
  return <AppShell />;
};

export default App;
