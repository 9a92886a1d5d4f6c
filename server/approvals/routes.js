export async function approvalRoutes() {}
