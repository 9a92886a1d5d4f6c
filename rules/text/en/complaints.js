export default {
  "complaintType.SALARY": "Salary",
  "complaintType.OVER_TIME": "Over Time",
  "complaintType.CONVEYANCE": "Conveyance",
  "complaintType.ACCOMMODATION": "Accommodation",
  "complaintType.CUSTOMER_ISSUE": "Customer Issue",
  "complaintType.OTHER": "Other",

  "complaintStatus.PENDING": "Pending",
  "complaintStatus.WAITING_MGMT": "Waiting for Management Response",
  "complaintStatus.ACKNOWLEDGED": "Acknowledgement",
  "complaintStatus.IN_PROGRESS": "In Progress",
  "complaintStatus.RESOLVED": "Resolved",

  "complaint.chooseType": "Choose a type",
  "complaint.chooseStatus": "Choose a status",
  "complaint.alreadyResolved": "This complaint is already resolved",
  "complaint.alreadyInStatus": "This complaint is already marked {status}",
  "complaint.alreadyWithOfficer": "This complaint is already with the grievance officer",

  "description.required": "Description is required",
  "description.tooShort": "Description must be at least {min} characters",
  "description.tooLong": "Description must be at most {max} characters",
  "remark.required": "Remark is required",
  "remark.tooLong": "Remark must be at most {max} characters",
  "note.required": "Reply is required",
  "note.tooLong": "Reply must be at most {max} characters",
  "search.tooLong": "A search can be at most {max} characters",
};
