export function definePayroll() {}
