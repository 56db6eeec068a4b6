import {NavigationContext} from '@react-navigation/native';
import {use, useEffect, useRef} from 'react';
import {failureText} from '@/data/failures';
import {showToast} from '@/components/ui/toasts';

interface Outcome {
  isClosed(): boolean;
  /** Runs `next` once this screen is in front, or never if its form has closed. */
  whenInFront(next: () => void): Promise<void>;
  /** Toasts a failure, unless its form is in front and can show it. */
  tellIfAway(title: string, error: unknown, advice?: string): void;
}

/** A form can be closed or covered while it saves. Its user still learns how that ended. */
export function useOutcome(): Outcome {
  // The sign-in screens have no navigator.
  const navigation = use(NavigationContext);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  const isCovered = (): boolean => navigation?.isFocused() === false;

  return {
    isClosed: () => !mounted.current,
    async whenInFront(next) {
      if (mounted.current && isCovered()) {
        await new Promise(resolve => {
          const stop = navigation?.addListener('focus', () => resolve(stop?.()));
        });
      }
      if (mounted.current) {
        next();
      }
    },
    tellIfAway(title, error, advice = '') {
      if (!mounted.current || isCovered()) {
        showToast({tone: 'error', title, message: `${failureText(error)} ${advice}`.trim()});
      }
    },
  };
}
