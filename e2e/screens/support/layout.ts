// These functions run in the page, so each may use only its arguments and the DOM.

/** Resolves once the document has not changed for a few frames and its images are decoded. */
export async function waitForStableLayout() {
  const STABLE_FRAME_COUNT = 4;
  // The app learns of new safe areas from the end of a transition.
  const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
  await Promise.allSettled(transitions.map((transition) => transition.finished));

  let frameCount = 0;
  const observer = new MutationObserver(() => (frameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });

  for (; frameCount < STABLE_FRAME_COUNT; frameCount += 1) await new Promise(requestAnimationFrame);
  observer.disconnect();

  // A lazy image outside the window never loads.
  const images = [...document.images].filter((image) => {
    const { top, bottom } = image.getBoundingClientRect();
    return bottom > 0 && top < window.innerHeight;
  });
  await Promise.allSettled(images.map((image) => image.decode()));
}

export function getDrawnColorScheme(): 'light' | 'dark' {
  const screen = [...document.querySelectorAll('main')].findLast((main) => main.checkVisibility());
  if (!screen) throw new Error('No visible main element');
  const redChannel = Number(/\d+/.exec(getComputedStyle(screen).backgroundColor));
  return redChannel < 128 ? 'dark' : 'light';
}

/** The height of the content that only scrolling reveals, in the top dialog or else the screen. */
export function measureScrollableHeight(): number {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const heights = [...root.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...heights);
}

export function findSmallTargets(minSize: number): string[] {
  const CONTROLS =
    'button, a, textarea, input:not([type=file]), [role=button], [role=tab], [role=radio], [role=checkbox]';

  /** A switch lies over its row's pressable, and a link in a sentence inside its paragraph's. */
  function getTarget(control: Element): Element {
    const parent = control.parentElement;
    if (control.role === 'switch') return parent?.previousElementSibling ?? control;
    return parent?.closest('[tabindex="-1"] > [dir]')?.parentElement ?? control;
  }

  return [...document.querySelectorAll(CONTROLS)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      const { width, height } = getTarget(control).getBoundingClientRect();
      if (Math.round(Math.min(width, height)) >= minSize) return [];
      return `Target "${control.ariaLabel ?? control.textContent}" is ${width} × ${height}`;
    });
}

/** Finds text that is truncated, crosses the edge of its control or the window, or splits a word. */
export function findOverflowingText(): string[] {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const problems: string[] = [];

  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  function isWithin(inner: DOMRect, container: Element): boolean {
    const { left, right } = container.getBoundingClientRect();
    return inner.left >= left - 1 && inner.right <= right + 1;
  }

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!element?.checkVisibility() || element.closest('[aria-hidden=true], svg, textarea'))
      continue;

    const text = node.textContent ?? '';
    const isClipped = getComputedStyle(element).textOverflow === 'ellipsis';
    const hiddenLength = Math.max(
      element.scrollWidth - element.clientWidth,
      element.scrollHeight - element.clientHeight * 1.2,
    );
    if (isClipped && hiddenLength > 0) {
      problems.push(`Text "${text}" is truncated`);
      continue;
    }

    const containers = [
      element.closest('button'),
      isInHorizontalScroller(element) ? null : document.body,
    ];
    for (const { 0: word, index } of text.matchAll(/[A-Za-z]+|\d+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const bounds = range.getBoundingClientRect();
      // An e-mail address has no spaces to break at.
      if (range.getClientRects().length > 1 && !text.includes('@')) {
        problems.push(`Word "${word}" is split across lines`);
      } else if (containers.some((container) => container && !isWithin(bounds, container))) {
        problems.push(`Word "${word}" overflows horizontally`);
      }
    }
  }

  if (document.documentElement.scrollWidth > document.documentElement.clientWidth) {
    problems.push('The page scrolls horizontally');
  }
  return problems;
}
