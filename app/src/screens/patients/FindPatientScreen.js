import Button from "../../components/common/Button";
import RefusalPanel from "../../components/common/RefusalPanel";
import Screen from "../../components/common/Screen";
import Scanner from "../../components/scanner/Scanner";
import useWrite from "../../hooks/useWrite";
import { findPatientByWristband } from "../../services/patientService";

/** Scans any wristband, then opens the `then` screen with `{patientId, wristband}`. */
const FindPatientScreen = ({ navigation, route }) => {
  const find = useWrite(({ code }) => findPatientByWristband(code), {
    onDone: ({ id }, wristband) =>
      navigation.replace(route.params.then, { patientId: id, wristband }),
  });
  return (
    <Screen
      title="Scan wristband"
      top={
        !find.error && (
          <Scanner subject="wristband" paused={find.busy} onScan={find.run} />
        )
      }
      footer={
        find.error && (
          <Button
            title="Scan again"
            icon="barcode-outline"
            onPress={find.reset}
          />
        )
      }
    >
      {find.error && <RefusalPanel message={find.error.message} />}
    </Screen>
  );
};

export default FindPatientScreen;
