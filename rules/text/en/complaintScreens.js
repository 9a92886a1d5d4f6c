export default {
  "picker.select": "Select…",
  "picker.confirm": "Confirm",
  "picker.cancel": "Cancel",

  "list.search": "Search",
  "list.clearSearch": "Clear search",
};
