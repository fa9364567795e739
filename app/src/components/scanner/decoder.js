/** Phones decode barcodes natively. */
export const prepareDecoder = () => {};
