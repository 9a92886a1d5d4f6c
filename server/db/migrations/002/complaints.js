export async function upgradeComplaints() {}
