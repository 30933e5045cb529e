import { useEffect, useState } from 'react';

import { useContentQuery } from '@/hooks/useContent';
import { useIsOnline } from '@/hooks/useDeviceState';
import { VIDEO_MESSAGES } from '@/services/videoPage';

export const LOAD_TIMEOUT_MS = 30_000;

export function usePlayerStatus() {
  const isOnline = useIsOnline();
  const { refetch: refetchVideos } = useContentQuery('videos');
  const [pageStatus, setPageStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  // A video that has started keeps playing from its buffer when the connection drops.
  const status = isOnline || pageStatus === 'ready' ? pageStatus : ('offline' as const);

  // A video that failed offline loads again when the connection returns.
  if (status === 'offline' && pageStatus === 'failed') {
    setPageStatus('loading');
  }

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => setPageStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    status,
    handleMessage: (message: string) =>
      setPageStatus(message === VIDEO_MESSAGES.ready ? 'ready' : 'failed'),
    handleError: () => setPageStatus('failed'),
    retryLoading: () => {
      // The cached URL is obsolete if an operator has replaced the file.
      void refetchVideos();
      setPageStatus('loading');
    },
  };
}
