let address = process.env.EXPO_PUBLIC_SERVER_URL ?? "";

export const serverAddress = () => address;

export const setServerAddress = (url) => {
  address = url;
};
