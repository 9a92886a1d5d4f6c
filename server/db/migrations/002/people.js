export async function upgradePeople() {}
