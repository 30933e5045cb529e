import type { DateRange } from '@/domain/localDate';
import type { LocalDateTime } from '@/domain/timeZone';

/** The picker opens when it mounts and then calls either `onConfirm` or `onDismiss`. */
export interface DateTimePickerProps {
  /** The field of `value` that the picker edits. */
  mode: keyof LocalDateTime;
  title: string;
  value: LocalDateTime;
  limits?: DateRange;
  onConfirm: (value: LocalDateTime) => void;
  onDismiss: () => void;
}
