export async function upgradeAttendance() {}
