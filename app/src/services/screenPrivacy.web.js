// A browser lets no page block a screenshot.

export const protectScreen = () => {};

export const coverAppSwitcher = () => {};
