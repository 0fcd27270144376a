import HistoryIcon from '@mui/icons-material/HistoryOutlined';
import type { ConsoleModule } from '../types.ts';
import { AuditList } from './AuditList.tsx';

export const audit: ConsoleModule = {
  resources: [{ name: 'audit', list: AuditList, icon: HistoryIcon, options: { label: 'Журнал дій' } }],
};
