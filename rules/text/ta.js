export const pluralOf = (count) => (count === 1 ? "one" : "other");

export const sentences = {
  "common.cancel": "ரத்து செய்",
  "common.submit": "அனுப்பு",
  "language.label": "மொழி",
  "tab.attendance": "வருகை",
  "tab.newComplaint": "புதிய புகார்",
  "tab.myComplaints": "என் புகார்கள்",
  "punch.checkIn": "வருகை பதிவு",
};
