import type {ReactElement} from 'react';
import {counted} from '@/format/words';
import {mm} from '@/screens/labels/papers';
import {PrintControls} from '@/screens/labels/PrintControls';
import {type MachineLink, PosterFace} from './PosterFace';

export function PrintPosters({posters}: {posters: MachineLink[]}): ReactElement {
  return (
    <PrintControls
      label={`Print ${counted(posters.length, 'poster')}`}
      pagesOn={paper => posters.map(poster => <PosterFace {...poster} width={mm(paper.width)} />)}
    />
  );
}
