import Ionicons from "@expo/vector-icons/Ionicons";

/** Decoration only: words beside it, or its control's name, carry the meaning. */
export default function Icon({ name, color, size = 20 }) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
