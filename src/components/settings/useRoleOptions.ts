import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { SelectOption } from '@/components/ui/SelectSheet';
import { type Role, ROLES } from '@/stores/profileStore';

const ROLE_ICONS: Record<Role, IconName> = {
  citizen: 'person-outline',
  practitioner: 'briefcase-outline',
  authority: 'business-outline',
};

export function useRoleOptions(): SelectOption<Role>[] {
  const { t } = useTranslation('settings');
  return ROLES.map((role) => ({
    value: role,
    label: t(`role.${role}.name`),
    description: t(`role.${role}.description`),
    icon: ROLE_ICONS[role],
  }));
}
