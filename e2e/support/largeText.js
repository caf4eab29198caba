/**
 * Enlarges text as a phone's setting does: every font size and line height is multiplied, up to the text's
 * own `maxFontSizeMultiplier`, while icons, padding and fixed sizes stay as they are. Call it before loading.
 */
export async function enlargeText(page, factor) {
  // react-native-web always reports a scale of 1, where a phone reports the setting.
  await page.context().route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${factor},`);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  await page.addInitScript((wanted) => {
    const TEXT = '[dir="auto"], input, textarea, select';
    const done = new WeakSet();

    // The browser build drops this prop, so it is read from the component that drew the element.
    function limitOf(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]?.return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    new MutationObserver(() => {
      const fresh = [...document.querySelectorAll(TEXT)].filter((element) => !done.has(element));
      const sizes = fresh.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
      for (const { element, ...own } of sizes) {
        done.add(element);
        for (const [name, size] of Object.entries(own)) {
          const scaled = parseFloat(size) * Math.min(wanted, limitOf(element));
          if (scaled) element.style[name] = `${scaled}px`;
        }
      }
    }).observe(document, { childList: true, subtree: true });
  }, factor);
}

/** Runs in the page. Names the buttons and text that are cut off, broken inside a word, or drawn over other text. */
function findLayoutFaults() {
  const SLACK = 2;
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const ancestorsOf = (element) => (element ? [element, ...ancestorsOf(element.parentElement)] : []);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const isOutside = (box, frame, [from, to]) =>
    box[from] < frame[from] - SLACK || box[to] > frame[to] + SLACK;

  function wordsOf(element) {
    return [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [...node.data.matchAll(/[\p{L}\d]+/gu)].map(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return [...range.getClientRects()];
        }),
      );
  }

  /** Whether a word leaves a frame that clips it, on an axis on which nothing in between scrolls. */
  function isCut({ element, boxes }, axis, sides) {
    for (const frame of ancestorsOf(element)) {
      if (scrolls(frame, axis)) return false;
      const clips = frame.role === 'button' || getComputedStyle(frame)[`overflow${axis}`] !== 'visible';
      if (clips && boxes.some((box) => isOutside(box, frame.getBoundingClientRect(), sides))) return true;
    }
    return false;
  }

  // An e-mail address can be wider than any screen.
  const isBroken = ({ words, name }) => !name.includes('@') && words.some((lines) => lines.length > 1);

  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 2 * SLACK;

  const shown = (selector) =>
    [...root.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
      .filter((element) => !element.closest('[aria-hidden="true"]'));

  const pushedOut = shown('[role="button"]')
    .filter((element) => isCut({ element, boxes: [element.getBoundingClientRect()] }, 'X', ['left', 'right']))
    .map(({ ariaLabel }) => `pushed out: ${ariaLabel}`);

  const texts = shown('[dir="auto"]').map((element) => {
    const words = wordsOf(element);
    const layer = ancestorsOf(element).find((frame) => scrolls(frame, 'Y'));
    return { element, words, boxes: words.flat(), layer, name: `"${element.textContent.slice(0, 40)}"` };
  });

  const inText = texts.flatMap((text, index) => [
    ...(isCut(text, 'X', ['left', 'right']) || isCut(text, 'Y', ['top', 'bottom'])
      ? [`cut: ${text.name}`]
      : []),
    ...(isBroken(text) ? [`broken word: ${text.name}`] : []),
    ...texts
      .slice(index + 1)
      .filter(
        ({ layer, boxes }) =>
          layer === text.layer && boxes.some((a) => text.boxes.some((b) => overlap(a, b))),
      )
      .map(({ name }) => `overlap: ${text.name} and ${name}`),
  ]);
  return [...pushedOut, ...inText];
}

export const layoutFaults = (page) => page.evaluate(findLayoutFaults);
