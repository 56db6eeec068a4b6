import {useEffect, useState} from 'react';
import {Platform} from 'react-native';

const HANDOVER_MS = 150;
let mounted = 0;

/** Whether a modal may show. iOS ignores one that comes while another is still being dismissed. */
export function useModalTurn(): boolean {
  const [turn, setTurn] = useState(Platform.OS !== 'ios' || mounted === 0);
  useEffect(() => {
    mounted += 1;
    const timer = setTimeout(() => setTurn(true), HANDOVER_MS);
    return () => {
      mounted -= 1;
      clearTimeout(timer);
    };
  }, []);
  return turn;
}
