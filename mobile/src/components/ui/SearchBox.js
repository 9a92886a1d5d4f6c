import { t } from "../../utils/text";
import IconButton from "./IconButton";
import InputBox from "./InputBox";

export default function SearchBox({ label, value, onChangeText, ...input }) {
  const clear = () => onChangeText("");
  return (
    <InputBox
      role="searchbox"
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton bare label={t("input.clearSearch")} icon="close-circle" onPress={clear} />
        )
      }
      {...input}
    />
  );
}
