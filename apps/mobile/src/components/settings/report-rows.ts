import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Printer from 'lucide-react-native/icons/printer';

import type { ListRowProps } from '@/components/ui/list-row';
import { runWithProgress } from '@/components/ui/progress-dialog';
import type { ComicScope } from '@/data/library/comic-filter';
import { printInventory, shareCsvReport } from '@/data/reports/reports';

/** Returns the rows that create the reports of the library or of one collection. */
export function getReportRows(scope: ComicScope): ListRowProps[] {
  return [
    {
      icon: FileSpreadsheet,
      label: 'Spreadsheet (CSV)',
      detail: 'One row for each priced comic',
      onPress: () =>
        runWithProgress('Making the spreadsheet', (report) => shareCsvReport(scope, report)),
    },
    {
      icon: Printer,
      label: 'Printable inventory',
      detail: 'Covers and totals, for an insurer or a buyer',
      onPress: () =>
        runWithProgress('Making the inventory', (report) => printInventory(scope, report)),
    },
  ];
}
