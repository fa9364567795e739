import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import "./nativeModules";

for (const [name, value] of Object.entries(global.nodeNetwork)) {
  Object.defineProperty(global, name, {
    value,
    configurable: true,
    writable: true,
  });
}

configure({ asyncUtilTimeout: 15_000 });

// Replies from a real server arrive whenever they arrive, outside any act().
const logError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) {
    logError(message, ...rest);
  }
};

// The stack navigator's own use of a deprecated module.
const logWarning = console.warn;
console.warn = (message, ...rest) => {
  if (!/^InteractionManager/.test(message)) logWarning(message, ...rest);
};
