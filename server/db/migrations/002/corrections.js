export async function addCorrections() {}
