export default {
  "dayState.NOT_STARTED": "Not Started",
  "dayState.IN_PROGRESS": "In Progress",
  "dayState.COMPLETED": "Completed",
  "dayState.CLOSED": "Closed",

  "punch.checkIn": "Check in",
  "punch.checkOut": "Check out",
  "punch.refused.NOT_STARTED": "You have not checked in yet",
  "punch.refused.IN_PROGRESS": "You have already checked in",
  "punch.refused.COMPLETED": "You have already checked out",
  "punch.refused.CLOSED": "Attendance closed for today",
  "punch.badLatitude": "Latitude must be a number from -90 to 90",
  "punch.badLongitude": "Longitude must be a number from -180 to 180",
  "punch.badAccuracy": "Accuracy must be a number, 0 or more",
  "punch.noLocation": "Location is missing",

  "shift.notTimes": "A shift must be two times, such as 22:00-06:00",
  "shift.badLength": "A shift must last {min} to {max} hours",

  "address.tooLong": "Address must be at most {max} characters",
  "photo.required": "Photo is required",
  "photo.tooLarge": "Photo is too large",
  "photo.notJpeg": "Photo must be a complete JPEG image in base64",
  "photo.tooManyPixels": "Photo must be at most {max} pixels a side",
};
