export async function upgradeSessions() {}
