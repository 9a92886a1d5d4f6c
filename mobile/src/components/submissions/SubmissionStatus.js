import Notice from "../ui/Notice";
import { noticeFor } from "./noticeFor";

export default function SubmissionStatus({ submission, ...notice }) {
  return <Notice {...noticeFor(submission)} {...notice} />;
}
