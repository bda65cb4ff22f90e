/** Runs in the page, so it can refer to nothing outside its body. Returns one line for each fault. */
export function listLayoutFaults(minTargetSize) {
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const TOLERANCE = 1;
  const MIN_SCROLLER_HEIGHT = 180;
  /** A longer word, such as a URL or an email address, may break anywhere. */
  const MAX_UNBROKEN_WORD_LENGTH = 14;

  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = new Set();

  function reportFault(kind, element) {
    faults.add(`${kind}: "${(element.ariaLabel ?? element.textContent).slice(0, 50)}"`);
  }

  function isScroller(overflow) {
    return overflow === 'auto' || overflow === 'scroll';
  }

  function hasVisibleEdge(style) {
    return style.overflowX !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
  }

  /** Whether `box` leaves an ancestor that clips or is painted, on an axis that does not scroll. */
  function isOverflowing(element, box) {
    let scrollsHorizontally = false;
    let scrollsVertically = false;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      scrollsHorizontally ||= isScroller(style.overflowX);
      scrollsVertically ||= isScroller(style.overflowY);
      if (style.display === 'inline' || !hasVisibleEdge(style)) continue;
      const { left, right, top, bottom } = ancestor.getBoundingClientRect();
      if (!scrollsHorizontally && Math.max(left - box.left, box.right - right) > TOLERANCE)
        return true;
      if (!scrollsVertically && Math.max(top - box.top, box.bottom - bottom) > TOLERANCE)
        return true;
    }
    return false;
  }

  function hasBrokenWord(textNode) {
    const range = document.createRange();
    return [...textNode.data.matchAll(/[\p{L}\p{M}\p{N}.@]+/gu)].some(({ 0: word, index }) => {
      if (word.length > MAX_UNBROKEN_WORD_LENGTH) return false;
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const [first, ...others] = range.getClientRects();
      return others.some(({ top, width }) => width > 0 && top > first.top + first.height / 2);
    });
  }

  /** The box of a wrapped inline element includes the space that hangs past the end of a line. */
  function listWordBoxes(textNode) {
    const range = document.createRange();
    return [...textNode.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return range.getBoundingClientRect();
    });
  }

  function auditText(element, textNodes) {
    const style = getComputedStyle(element);
    const isPreview = style.webkitLineClamp !== 'none' || style.textOverflow === 'ellipsis';
    const boxes =
      style.display === 'inline'
        ? textNodes.flatMap(listWordBoxes)
        : [element.getBoundingClientRect()];
    if (boxes.some((box) => isOverflowing(element, box))) reportFault('text overflows', element);
    if (isPreview) return;
    if (element.scrollHeight - element.clientHeight > parseFloat(style.fontSize) / 2)
      reportFault('text is taller than its box', element);
    if (textNodes.some(hasBrokenWord)) reportFault('word is split across lines', element);
  }

  function auditControl(control) {
    // WCAG exempts a link within a sentence from the target size.
    if (getComputedStyle(control).display === 'inline') return;
    control.scrollIntoView({ block: 'center', inline: 'nearest' });
    const box = control.getBoundingClientRect();
    if (Math.round(Math.min(box.width, box.height)) < minTargetSize)
      reportFault('target is too small', control);
    if (isOverflowing(control.parentElement, box)) reportFault('control overflows', control);
    const topElement = document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2);
    const isUnderToast = topElement?.closest('[role=alert]');
    if (!control.contains(topElement) && !control.ariaDisabled && !isUnderToast)
      reportFault('control is covered but exposed to screen readers', control);
  }

  for (const element of root.querySelectorAll('*')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const textNodes = [...element.childNodes].filter(
      (node) => node instanceof Text && node.data.trim(),
    );
    if (textNodes.length > 0) auditText(element, textNodes);
    if (element.matches(CONTROL_SELECTOR)) auditControl(element);
    const { clientHeight, scrollHeight } = element;
    if (
      clientHeight < Math.min(scrollHeight - TOLERANCE, MIN_SCROLLER_HEIGHT) &&
      element.matches('div') &&
      isScroller(getComputedStyle(element).overflowY)
    )
      reportFault('scrolling area is too short', element);
  }
  return [...faults];
}
