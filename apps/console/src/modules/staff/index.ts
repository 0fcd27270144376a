import GroupIcon from '@mui/icons-material/GroupOutlined';
import type { ConsoleModule } from '../types.ts';
import { StaffCreate } from './StaffCreate.tsx';
import { StaffList } from './StaffList.tsx';

export const staff: ConsoleModule = {
  resources: [
    {
      name: 'staff',
      list: StaffList,
      create: StaffCreate,
      icon: GroupIcon,
      options: { label: 'Працівники' },
    },
  ],
  actions: {
    'staff.sign-in': 'Вхід',
    'staff.password': 'Зміна пароля',
    'staff.add': 'Додано працівника',
    'staff.remove': 'Вилучено працівника',
  },
  refusals: {
    'login-taken': 'Такий логін уже є. Оберіть інший.',
    'own-account': 'Ваш обліковий запис може вилучити лише колега.',
  },
};
