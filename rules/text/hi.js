export const pluralOf = (count) => (count === 0 || count === 1 ? "one" : "other");

export const sentences = {
  "common.cancel": "रद्द करें",
  "common.submit": "भेजें",
  "language.label": "भाषा",
  "tab.attendance": "हाज़िरी",
  "tab.newComplaint": "नई शिकायत",
  "tab.myComplaints": "मेरी शिकायतें",
  "punch.checkIn": "हाज़िरी लगाएँ",
};
