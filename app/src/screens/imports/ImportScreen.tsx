import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type {ReactElement} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import {EmptyView} from '@/components/ui/EmptyView';

export function ImportScreen(): ReactElement {
  return (
    <PlantPage needsConnection title="Import">
      <EmptyView icon={FileSpreadsheet} title="Import in the web app" />
    </PlantPage>
  );
}
