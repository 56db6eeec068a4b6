import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {failureText} from '@/api/ApiClient';
import {LoadFailed} from '@/components/ui/EmptyView';
import type {Choice} from '@/components/ui/ChoiceSheet';
import {GlassPanel} from '@/components/ui/Glass';
import {PickerField} from '@/components/ui/PickerField';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {Section} from '@/components/ui/Section';
import {Toggle} from '@/components/ui/Toggles';
import {useUserSession} from '@/data/sessionHooks';
import type {Faults} from '../faults';
import {changeFaults, readFaults} from './demoCalls';

const DELAYS: Choice<string>[] = [
  {value: '0', label: 'None'},
  {value: '1000', label: '1 second'},
  {value: '5000', label: '5 seconds'},
  {value: '20000', label: '20 seconds (calls time out)'},
];

// A 401 is not offered: it would sign everyone out, away from this switch.
const STATUSES: Choice<string>[] = [
  {value: '', label: 'Normally'},
  {value: '400', label: '400: refuses changes as bad input'},
  {value: '409', label: '409: refuses changes as not allowed'},
  {value: '429', label: '429: too busy, changes wait'},
  {value: '500', label: '500: fails, changes wait'},
  {value: '503', label: '503: unavailable, changes wait'},
];

/** The API takes values that the lists do not offer. */
const including = (choices: Choice<string>[], value: string): Choice<string>[] =>
  choices.some(choice => choice.value === value) ? choices : [...choices, {value, label: value}];

/** Makes the demo's server slow, silent or failing, for everyone who uses it. */
export function FaultSwitch(): ReactElement {
  const session = useUserSession();
  const {address} = session.client;
  const [faults, setFaults] = useState<Faults>();
  const [error, setError] = useState<string>();
  const show = useCallback((answer: Promise<Faults>) => {
    setError(undefined);
    return answer.then(setFaults, failure => setError(failureText(failure)));
  }, []);
  useEffect(() => void show(readFaults(address)), [show, address]);
  const change = (some: Partial<Faults>): void =>
    void show(changeFaults(address, some)).then(() => session.syncNow());

  const [delay, status] = [String(faults?.latencyMs), String(faults?.status ?? '')];
  return (
    <Section title="Demo faults">
      {error ? (
        <LoadFailed message={error} onRetry={() => show(readFaults(address))} />
      ) : faults ? (
        <GlassPanel>
          <Toggle
            label="Server offline"
            hint="Try how the app works without a connection."
            value={faults.offline}
            onChange={offline => change({offline})}
          />
          <PickerField
            label="Delay"
            choices={including(DELAYS, delay)}
            value={delay}
            onChange={chosen => change({latencyMs: Number(chosen)})}
          />
          <PickerField
            label="Server answers"
            choices={including(STATUSES, status)}
            value={status}
            onChange={chosen => change({status: Number(chosen) || null})}
          />
        </GlassPanel>
      ) : (
        <SkeletonCards count={1} />
      )}
    </Section>
  );
}
