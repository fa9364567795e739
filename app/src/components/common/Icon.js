import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { colors } from "../../constant/theme";

/** Always decoration: the words beside an icon carry its meaning. */
const Icon = ({ name, size = 20, color = colors.ink }) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
