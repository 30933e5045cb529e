import { useContentPrefetch } from '@/hooks/useContentPrefetch';
import { useNotificationScheduling } from '@/hooks/useNotificationScheduling';
import { usePredictionDelivery } from '@/hooks/usePredictionDelivery';
import { useTemporaryFileCleanup } from '@/hooks/useTemporaryFileCleanup';
import { useUploadProcessing } from '@/hooks/useUploadProcessing';

/** Runs the work that belongs to the signed-in user rather than to a screen. */
export function BackgroundTasks() {
  useContentPrefetch();
  useNotificationScheduling();
  usePredictionDelivery();
  useTemporaryFileCleanup();
  useUploadProcessing();
  return null;
}
