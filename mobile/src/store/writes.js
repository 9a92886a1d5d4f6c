// A write left unsettled resumes at the next start, before its screen's modules have run.
import "./attendance";
import "./complaintWrites";
import "./corrections";
import "./filing";
import "./passwordChange";
