import {useEffect, useEffectEvent, useRef} from 'react';

/** Calls `react` whenever the content of `value` has changed, and not at first. */
export function useOnChange(value: unknown, react: () => void): void {
  const content = JSON.stringify(value);
  const last = useRef(content);
  const onChange = useEffectEvent(react);
  useEffect(() => {
    if (content !== last.current) {
      last.current = content;
      onChange();
    }
  }, [content]);
}
