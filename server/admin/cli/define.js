/** Loads a command's code only when it runs, so that none waits for another's libraries. */
export const run =
  (file, name) =>
  async (...parameters) =>
    (await import(`../commands/${file}.js`))[name](...parameters);

export const define = (parent, usage, summary, help) =>
  parent.command(usage).description(summary).addHelpText("after", help);
