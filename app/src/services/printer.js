import { printAsync } from "expo-print";

/** Opens the system's print dialog on a base64 PDF. */
export const printPdf = async (base64) => {
  try {
    await printAsync({ uri: `data:application/pdf;base64,${base64}` });
  } catch (error) {
    // iOS reports a closed dialog as an error.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
};
