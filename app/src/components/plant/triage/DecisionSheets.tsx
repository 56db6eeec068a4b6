import {type ReactElement, useState} from 'react';
import {useMe} from '@/data/sessionHooks';
import {CloseSheet} from './CloseSheet';
import {DecisionMenu} from './DecisionMenu';
import {type Decision, decisionsFor, type DecisionSheetProps} from './decisions';
import {DeclineSheet} from './DeclineSheet';
import {DuplicateSheet} from './DuplicateSheet';

export interface DecisionSheetsProps extends DecisionSheetProps {
  /** Without it, all that applies is offered. */
  decision?: Decision;
}

export function DecisionSheets({decision: first, ...sheet}: DecisionSheetsProps): ReactElement {
  const me = useMe();
  const [decision, setDecision] = useState(first);
  switch (decision) {
    case 'decline':
      return <DeclineSheet {...sheet} />;
    case 'duplicate':
      return <DuplicateSheet {...sheet} />;
    case 'close':
      return <CloseSheet {...sheet} />;
    default:
      return (
        <DecisionMenu
          {...sheet}
          decisions={decision ? [decision] : decisionsFor(sheet.orders, me)}
          onChoose={setDecision}
        />
      );
  }
}
