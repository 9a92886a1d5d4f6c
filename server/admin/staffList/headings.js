// Which heading stands for which column. Case, spaces and punctuation make no difference.

const spellings = (firsts, lasts) =>
  firsts.split(" ").flatMap((first) => lasts.split(" ").map((last) => first + last));
const words = (text) => text.split(" ");

const PERSON = "employee emp staff worker personnel operator";
const CODE = "code id no number num";
const SUPERVISOR = "supervisor manager linemanager reportingmanager reportsto reportingto";

const HEADINGS = {
  employeeCode: [...spellings(PERSON, CODE), ...words("ecode employee# emp#")],
  name: [
    ...spellings(PERSON, "name fullname"),
    ...words("name fullname nameofemployee nameoftheemployee"),
  ],
  firstName: words("firstname givenname forename"),
  middleName: words("middlename"),
  lastName: words("lastname surname familyname"),
  role: words("role approle userrole employeerole"),
  department: words("department dept departmentname deptname"),
  site: words("site sitename worksite location locationname worklocation workplace branch plant"),
  supervisorCode: [
    ...words(SUPERVISOR),
    ...spellings(SUPERVISOR, `${CODE} employeeid employeecode empid empcode`),
  ],
  shift: words(
    "shift shifttime shifttimes shifttiming shifttimings shifthours workshift timing timings",
  ),
  grace: words("grace graceminutes gracemin gracemins graceperiod gracetime"),
  weeklyOff: words(
    "weeklyoff weeklyoffs weeklyoffday weeklyoffdays weekoff weekoffs weekoffday weeklyholiday " +
      "offday offdays dayoff daysoff restday restdays",
  ),
  joined: [
    ...words("joined joinedon doj datejoined datehired"),
    ...spellings("join joined joining hire start", "date"),
    ...spellings("dateof", "join joining hire"),
  ],
  lastDay: [
    ...words("lastday lastworkingday lwd dol dateleft"),
    ...spellings("lastworking leaving exit termination relieving separation", "date"),
    ...spellings("dateof", "leaving exit termination relieving separation"),
  ],
  status: [
    ...words("status"),
    ...spellings("employment employee emp staff work working", "status"),
  ],
  // These two are status columns that hold yes or no.
  isActive: words("active isactive activeyn activeyesno activestatus currentlyemployed"),
  hasLeft: words("left hasleft inactive terminated resigned"),
};

const KIND_BY_HEADING = new Map(
  Object.entries(HEADINGS).flatMap(([kind, headings]) => headings.map((one) => [one, kind])),
);

/** A key of HEADINGS, or undefined. */
export const kindOfHeading = (heading) =>
  KIND_BY_HEADING.get(heading.toLowerCase().replace(/(?!#)[\s\p{P}\p{Cf}]/gu, ""));

export const HEADER_SEARCH_ROWS = 50;

/**
 * Of some early rows, each `{cells, line}`, the header: the one that names the most columns, or
 * failing any, the fullest.
 */
export function chooseHeader(rows) {
  let best;
  for (const row of rows) {
    const named = new Set(row.cells.map(kindOfHeading).filter(Boolean)).size;
    const filled = row.cells.filter(Boolean).length;
    const better = !best || named > best.named || (best.named === 0 && filled > best.filled);
    if (better) best = { ...row, named, filled };
  }
  return best;
}
