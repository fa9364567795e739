// Stand-ins for the network state, screenshot blocking and the system's login browser.

jest.mock("@react-native-community/netinfo", () => {
  const listeners = new Set();
  return {
    report: (state) => listeners.forEach((listener) => listener(state)),
    configure: () => {},
    addEventListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
});

jest.mock("expo-screen-capture", () => {
  const privacy = { blocked: false, switcherCovered: false };
  const set = (change) => async () => void Object.assign(privacy, change);
  return {
    privacy,
    preventScreenCaptureAsync: set({ blocked: true }),
    allowScreenCaptureAsync: set({ blocked: false }),
    enableAppSwitcherProtectionAsync: set({ switcherCovered: true }),
  };
});

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
