import {useEffect, useEffectEvent} from 'react';
import {chooseFiles} from './photos/chooseFiles';

export function pickFromGallery(most: number): Promise<Blob[] | 'denied'> {
  return chooseFiles({multiple: most > 1});
}

export function useDroppedPhotos(onPhotos: (sources: Blob[]) => void, enabled: boolean): void {
  const take = useEffectEvent((event: Event, data: DataTransfer | null) => {
    // Spreadsheets and word processors put a picture of the copied text beside it.
    const pastedText = event.type === 'paste' && data?.types.includes('text/rtf');
    if (data && data.files.length > 0 && !pastedText) {
      event.preventDefault();
      onPhotos([...data.files]);
    }
  });

  useEffect(() => {
    if (!enabled) {
      return;
    }
    const leaving = new AbortController();
    const {signal} = leaving;
    document.addEventListener('dragover', event => event.preventDefault(), {signal});
    document.addEventListener('drop', event => take(event, event.dataTransfer), {signal});
    document.addEventListener('paste', event => take(event, event.clipboardData), {signal});
    return () => leaving.abort();
  }, [enabled]);
}
