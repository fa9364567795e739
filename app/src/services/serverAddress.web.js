// The web build talks only to the server that it came from.

export const CAN_CHOOSE_SERVER = false;

export const serverAddress = () => window.location.origin;

export const loadServerAddress = async () => {};

export const setServerAddress = async () => {};
