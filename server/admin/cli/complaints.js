export function defineComplaints() {}
