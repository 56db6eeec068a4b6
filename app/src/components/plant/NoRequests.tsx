import type {ReactElement} from 'react';
import {Blank} from '../ui/Blank';
import {ClipboardList} from '../ui/glyphs';

export function NoRequests(): ReactElement {
  return (
    <Blank glyph={ClipboardList} title="No requests yet – scan a machine to report an issue." />
  );
}
