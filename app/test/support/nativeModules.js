// Stand-ins for what only a phone has. Everything above them is the real app.

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-date-picker", () => "DatePicker");
jest.mock("expo-font", () => ({ useFonts: () => [true] }));

// A list has no size here, so it would draw no rows.
jest.mock("@shopify/flash-list", () => {
  const { FlatList } = require("react-native");
  const FlashList = (props) => (
    <FlatList
      {...props}
      maintainVisibleContentPosition={null}
      initialNumToRender={50}
    />
  );
  return { FlashList };
});

jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID: crypto.randomUUID,
    getRandomBytes: (count) => new Uint8Array(crypto.randomBytes(count)),
  };
});

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock("expo-camera", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  const camera = { permission: { granted: true }, takePictureAsync: jest.fn() };
  const recheck = async () => camera.permission;
  const CameraView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => camera);
    return <View testID="camera" {...props} />;
  };
  return {
    camera,
    CameraView,
    useCameraPermissions: () => [camera.permission, recheck, recheck],
  };
});

require("./accessModules");
require("./alertModules");
require("./chartingModules");
require("./printModules");
