import { LANGUAGES } from "@oag/rules";

import { chooseLanguage, useLanguageChoice } from "../../store/language";
import { t, useLanguage } from "../../utils/text";
import ChoiceChips from "./ChoiceChips";
import Notice from "./Notice";

const OPTIONS = Object.entries(LANGUAGES).map(([code, { name }]) => ({
  value: code,
  label: name,
  lang: code,
}));

export default function LanguageChooser() {
  const { code } = useLanguage();
  const { wanted, failed } = useLanguageChoice();
  return (
    <>
      <ChoiceChips
        label={t("language.label")}
        options={OPTIONS}
        value={wanted ?? code}
        onChoose={chooseLanguage}
      />
      {failed && <Notice look="offline" text={t("language.notLoaded")} />}
    </>
  );
}
