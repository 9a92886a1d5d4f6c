import { lookOf } from "../../constants/statusLooks";
import { labelOf } from "../../utils/text";
import Pill from "./Pill";

/** `value` with its look from `looks` and its name from the sentence `prefix.value`. */
export default function EnumPill({ prefix, value, looks }) {
  const { tone, icon } = lookOf(looks, value);
  return <Pill label={labelOf(prefix, value)} tone={tone} icon={icon} />;
}
