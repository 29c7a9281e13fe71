import type { ComponentType } from 'react'

import type { DateMetadata } from '@/domain/import-dates'
import type { TaskOptions } from '@/utils/async'

export interface PickedPhoto extends DateMetadata {
  /** An unmodified copy in the cache directory, which the caller deletes. */
  uri: string
}

export interface PhotoPicker {
  /** Resolves with an empty list on cancellation. One unavailable item can reject the batch. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>
}

export interface PickedDocument {
  /** Call it once. It reports progress in bytes, and leaves no file after a rejection. */
  saveCopy(destinationUri: string, options: TaskOptions): Promise<void>
}

export interface DocumentPicker {
  /** Resolves with null on cancellation. */
  pickDocument(): Promise<PickedDocument | null>
}

export interface DatePickerProps {
  mode: 'date' | 'datetime' | 'time'
  value: Date
  /** Not enforced for the time of day on every platform, so validate the result. */
  maximumDate?: Date
  accessibilityLabel: string
  colorScheme: 'light' | 'dark'
  accentColor: string
  onChange: (date: Date) => void
  /** Called by a dialog picker after it closes, with or without a change. */
  onClose: () => void
}

export interface DatePicker {
  /** True when `Picker` renders in the layout; false when mounting it opens a system dialog. */
  readonly isInline: boolean
  Picker: ComponentType<DatePickerProps>
}
