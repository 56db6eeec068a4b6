// These run in the page, so each stands alone.

interface Wanted {
  css: string;
  name?: string;
  pattern?: string;
}

type AimedPage = Window & {aim?: Element; guard?: AbortController; landed?: boolean};

/** The control that a finger could reach now: enabled, at rest, and under nothing else. */
export function reachable({css, name, pattern = ''}: Wanted): Element | null {
  const moving = document
    .getAnimations()
    .some(({playState, effect}) => playState === 'running' && effect?.getTiming().iterations === 1);
  const named = [...document.querySelectorAll<HTMLElement>(css)]
    .filter(each => !each.matches(':disabled, [aria-disabled=true], [aria-busy=true]'))
    .filter(each => {
      const label = (each.getAttribute('aria-label') ?? each.innerText).trim();
      return name ? label === name : new RegExp(pattern).test(label);
    });
  const onTop = (element: Element): boolean => {
    element.scrollIntoView({block: 'center'});
    const {x, y, width, height} = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };
  const page: AimedPage = window;
  page.aim = moving ? undefined : named.find(onTop);
  return page.aim ?? null;
}

/** The page can move before a click arrives. One that misses the control last found does nothing. */
export function guardClick(): void {
  const page: AimedPage = window;
  const guard = new AbortController();
  Object.assign(page, {guard, landed: false});
  const check = (event: Event): void => {
    const hit = Boolean(page.aim?.contains(event.target as Node));
    if (!hit) {
      event.stopImmediatePropagation();
      event.preventDefault();
    }
    if (event.type === 'click') {
      page.landed = hit;
      guard.abort();
    }
  };
  for (const type of ['pointerdown', 'mousedown', 'click']) {
    addEventListener(type, check, {capture: true, signal: guard.signal});
  }
}

export function clickLanded(): boolean {
  const {guard, landed = false}: AimedPage = window;
  guard?.abort();
  return landed;
}

/** Screens under the one in front stay in the page, hidden, and are left out. */
export function shownText(css: string): string {
  return [...document.querySelectorAll<HTMLElement>(css)]
    .filter(each => each.checkVisibility({visibilityProperty: true}))
    .map(each => each.innerText)
    .join(' ')
    .replace(/\s+/g, ' ');
}

export function hasPicture(css: string): boolean {
  return [...document.querySelectorAll<HTMLImageElement>(`${css} img`)].some(
    image => image.naturalWidth > 0,
  );
}

/** A driven browser cancels its file dialog at once, so the next one is kept from opening. */
export function holdFileDialog(): void {
  addEventListener('click', function hold(event) {
    if ((event.target as Element).matches('input[type=file]')) {
      event.preventDefault();
      removeEventListener('click', hold);
    }
  });
}
