// What someone who reads no English would stumble on. Both functions run in the page.

/** Each word in Latin letters that is shown, or read out by a screen reader. */
export function latinWords() {
  const labels = ["aria-label", "placeholder", "alt", "title"].flatMap((name) =>
    [...document.querySelectorAll(`body [${name}]`)].map((element) => element.getAttribute(name)),
  );
  return [document.body.innerText, ...labels].join(" ").match(/[A-Za-z]+/g) ?? [];
}

/** Each word that is split over two lines, and each text that is wider than its place. */
export function misfits() {
  const found = [];
  const texts = document.createTreeWalker(document.getElementById("root"), NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const { data, parentElement: holder } = texts.currentNode;
    if (holder.closest("[inert]")) continue;
    if (holder.scrollWidth > holder.clientWidth + 1) found.push(`cut off: ${data}`);
    for (const { 0: word, index } of data.matchAll(/[\p{L}\p{M}]+/gu)) {
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const boxes = [...range.getClientRects()];
      if (boxes.some(({ top }) => top >= boxes[0].top + boxes[0].height / 2)) {
        found.push(`split: ${word}`);
      }
      if (boxes.some(({ left, right }) => left < 0 || right > window.innerWidth)) {
        found.push(`off the screen: ${word}`);
      }
    }
  }
  return found;
}
