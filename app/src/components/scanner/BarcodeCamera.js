import { useEffect, useRef, useState } from "react";
import { CameraView } from "expo-camera";
import { StyleSheet } from "react-native";
import { colors } from "../../constant/theme";
import AppText from "../common/AppText";
import { prepareDecoder } from "./decoder";

const SETTINGS = {
  barcodeTypes: [
    "code128",
    "code39",
    "datamatrix",
    "qr",
    "aztec",
    "pdf417",
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
    "itf14",
  ],
};

const BarcodeCamera = ({ torch, onCode }) => {
  const [broken, setBroken] = useState(false);
  // On the web the camera keeps the first handler that it was given.
  const latest = useRef(onCode);
  useEffect(() => {
    latest.current = onCode;
  });
  prepareDecoder();

  if (broken) {
    return (
      <AppText variant="secondary" color={colors.onAction}>
        The camera did not start.
      </AppText>
    );
  }
  return (
    <CameraView
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={SETTINGS}
      // Android's `data` is tidied for display, and can lose the GS1 separators.
      onBarcodeScanned={({ raw, data }) => latest.current(raw ?? data)}
      onMountError={() => setBroken(true)}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default BarcodeCamera;
