/** Words that run out of the screen or out of a box around them, where nothing scrolls sideways to show them. */
export const spillsOn = (page) =>
  page.evaluate(() => {
    function spills(words) {
      const { left, right } = words.getBoundingClientRect();
      for (let box = words.parentElement; box; box = box.parentElement) {
        const { overflowX, textOverflow } = getComputedStyle(box);
        if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
        const frame = box.getBoundingClientRect();
        if (frame.width && (right > frame.right + 2 || left < frame.left - 2)) return true;
      }
      return false;
    }
    return [...document.querySelectorAll('[dir="auto"]:not([aria-hidden])')]
      .filter((words) => words.checkVisibility() && !words.closest('[aria-hidden="true"]') && spills(words))
      .map((words) => words.textContent);
  });
