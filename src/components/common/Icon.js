import Ionicons from "@expo/vector-icons/Ionicons";
import { sizes } from "../../utils/theme.js";
import { useInks } from "./Surface";
import { useScale } from "./useScale";

export default function Icon({ name, size = sizes.icon, colour }) {
  const inks = useInks();
  return <Ionicons aria-hidden name={name} size={size * useScale()} color={colour ?? inks.strong} />;
}
