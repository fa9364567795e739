export const protectScreen = () => {};
