// A browser orders its prompts by itself, and one of them may stay unanswered for good.
export const createPromptQueue = () => (ask) => ask();
