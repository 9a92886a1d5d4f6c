import PickerField from "./PickerField";

/** Shows `time`, or none, and offers another: HH:MM on a wall clock, in no zone. */
export default function TimePicker({ time, ...field }) {
  return <PickerField mode="time" value={time} {...field} />;
}
