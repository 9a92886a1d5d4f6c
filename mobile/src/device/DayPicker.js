import PickerField from "./PickerField";

/** Shows `day`, or none, and offers those from `earliest` to `latest`. All are yyyy-mm-dd. */
export default function DayPicker({ day, ...field }) {
  return <PickerField mode="date" value={day} {...field} />;
}
