import type {ReactElement} from 'react';
import type {PushedProps} from '@/components/plant/routing';
import {ManyLabels} from './ManyLabels';
import {OneLabel} from './OneLabel';

export function TagLabelScreen({route: {params}}: PushedProps<'TagLabel'>): ReactElement {
  return params?.assetId ? <OneLabel assetId={params.assetId} /> : <ManyLabels {...params} />;
}
