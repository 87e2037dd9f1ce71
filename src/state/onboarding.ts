import { hasEverHadAccess } from '@/domain/entitlement';
import { useStore } from './AppContext';
import { useProfile } from './profile';

export function useOnboardingStage(): 'welcome' | 'trial' | 'complete' {
  const { disclaimerAcceptedAt } = useProfile();
  const { entitlement } = useStore();
  if (disclaimerAcceptedAt === null) return 'welcome';
  return hasEverHadAccess(entitlement) ? 'complete' : 'trial';
}
