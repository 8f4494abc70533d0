import type { CheckInResponse } from '@frostcall/contract';
import type { IconName } from '../common/Icon';

interface ResponseStyle {
  tone: 'primary' | 'success' | 'danger';
  icon: IconName;
  selectedIcon: IconName;
}

export const RESPONSE_STYLES: Record<CheckInResponse, ResponseStyle> = {
  got_it: { tone: 'primary', icon: 'thumb-up-outline', selectedIcon: 'thumb-up' },
  safe: { tone: 'success', icon: 'shield-check-outline', selectedIcon: 'shield-check' },
  need_help: { tone: 'danger', icon: 'hand-back-right-outline', selectedIcon: 'hand-back-right' },
};
