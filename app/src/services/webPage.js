/** Only a browser has page events. */
export const watchPage = () => () => {};
