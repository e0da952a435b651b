import { useEffect, useState } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useFormatters } from '@/hooks/useFormatters';
import { createNotificationSync } from '@/notifications/notificationSync';
import { useServices } from '@/services/ServicesContext';

/** Reconciles notifications at launch, on foreground and after each change that affects them. */
export function useNotificationSync(): void {
  const store = useAppStore();
  const { notifier } = useServices();
  const formatters = useFormatters();
  const [sync] = useState(() => createNotificationSync(store, notifier, formatters));

  useEffect(() => {
    void sync.refreshNotifications();
    return sync.subscribeToStore();
  }, [sync]);

  useForegroundEffect(() => void sync.refreshNotifications());
}
