import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { NotificationPermission } from '@/services/NotificationService';
import { useAppContext, useStore, type AppContext } from '../AppContext';

const QUERY_NAME = 'notificationPermission';

/** Read on mount and on each return to the foreground. Undefined until the first read completes. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useAppContext().services;
  const { foregroundCount } = useStore();

  return useQuery({
    queryKey: [QUERY_NAME, foregroundCount],
    queryFn: () => notifications.getPermission(),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
    throwOnError: false,
  }).data;
}

/** Shows the system prompt, if the system still allows one. */
export async function requestNotificationPermission({
  services: { notifications },
  queryClient,
}: AppContext): Promise<void> {
  if ((await notifications.getPermission()) === 'requestable') {
    await notifications.requestPermission();
  }
  await queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
}
