export default {
  "today.checkIn": "Check-in",
  "today.checkOut": "Check-out",
  "today.shift": "Shift {times}",
  "today.closesAt": "Closes at {time}",
  "today.closesOn": "Closes {when}",
  "today.worked": "Time worked: {duration}",
  "today.needsConnection": "Nothing can be recorded offline.",

  "missed.notice": "{day} has no check-out.",
  "missed.settle": "Add the time you left",
  "missed.question": "Are you starting work, or leaving?",
  "missed.checkedInAt": "You checked in on {when} and did not check out.",
  "missed.starting": "Starting work",
  "missed.leaving": "Leaving now",
};
