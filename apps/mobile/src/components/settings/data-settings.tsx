import { useValue } from '@legendapp/state/react';
import { format } from 'date-fns/format';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { exportHistory$ } from '@/data/stores/export-history';

import { presentDeleteAllDialog } from './delete-all-dialog';
import { getReportRows } from './report-rows';
import { startExport, startImport } from './transfer-flows';

export function DataSettings(): ReactNode {
  const exportedAt = useValue(exportHistory$.exportedAt);
  const lastExport = exportedAt
    ? `Last export: ${format(exportedAt, 'd MMMM yyyy')}`
    : 'Not exported yet';

  return (
    <>
      <RowGroup title="Reports">
        {getReportRows({ title: 'Library', filter: {} }).map((row) => (
          <ListRow key={row.label} {...row} />
        ))}
      </RowGroup>
      <RowGroup title="Your data">
        <ListRow
          icon={Upload}
          label="Export"
          detail={`Everything in one file. ${lastExport}`}
          onPress={startExport}
        />
        <ListRow
          icon={Download}
          label="Import"
          detail="From a backup or another phone"
          onPress={startImport}
        />
        <ListRow
          icon={Trash}
          label="Delete all data"
          isDestructive
          onPress={presentDeleteAllDialog}
        />
      </RowGroup>
    </>
  );
}
