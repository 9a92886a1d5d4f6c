/** Runs permission requests in turn, since Android drops one made while another is showing. */
export function createPromptQueue() {
  let last = Promise.resolve();
  return (ask) => {
    const answer = last.then(ask);
    last = answer.catch(() => {});
    return answer;
  };
}
