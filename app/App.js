import AppShell from "./src/navigation/AppShell";

const App = () => <AppShell />;

export default App;
