import { t } from "../../utils/text";
import Button from "./Button";

export default function RetryButton(button) {
  return <Button small look="soft" icon="refresh" label={t("common.tryAgain")} {...button} />;
}
