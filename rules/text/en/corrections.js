export default {
  "correction.dayAhead": "This day has not come yet",
  "correction.oneDay": "Only leave can cover more than one day",
  "correction.notEmployed": "{date} is outside the dates of employment",
  "correction.inProgress": "This day can be corrected after the check-out, or once it closes",
  "correction.anotherPending": "A request for {date} is already waiting for a decision",
  "correction.chooseOperator": "Choose one of your operators",

  "leave.reversed": "The last day must not be before the first",
  "leave.tooLong": "Leave can be at most {max} days",
  "leave.tooFar": "Leave must end within a year",

  "period.oneOrTwo": "Give one or two periods of work",
  "period.unwanted": "Only a worked day has times",
  "period.timeRequired": "Choose a time",
  "period.notLocalTime": "A time must be written as yyyy-mm-ddTHH:MM",
  "period.tooFar": "Times must be between the day before and the day after",
  "period.reversed": "The end must be later than the start",
  "period.outOfOrder": "The second period must start after the first ends",
  "period.notOver": "This time has not come yet",
  "period.tooLong": "A day can have at most 24 hours of work",
  "period.overlaps": "These times overlap the work counted on {date}",

  "field.notCount": "This must be a whole number",

  "reason.required": "Reason is required",
  "reason.tooLong": "Reason must be at most {max} characters",
};
