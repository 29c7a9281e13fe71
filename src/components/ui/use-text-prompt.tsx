import { useState, type JSX } from 'react'

import { getTextError } from '@/domain/text'
import { useOverlays, type CloseSheet } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'

import { SaveActions } from './SaveActions'
import { useDismissHandler } from './Sheet'
import { SheetContent } from './SheetContent'
import { TextField } from './TextField'

interface TextPrompt {
  label: string
  initialText: string
  maxLength: number
  placeholder?: string
  /** Accepts empty text. */
  isOptional?: boolean
  /** Wraps text that is wider than the field. */
  isMultiline?: boolean
}

/** Returns a function that edits one line in a sheet, and resolves with it trimmed, if saved. */
export function useTextPrompt(): (prompt: TextPrompt) => Promise<string | undefined> {
  const { showSheet } = useOverlays()
  return prompt => showSheet<string>(close => <TextPromptContent {...prompt} close={close} />)
}

function TextPromptContent(props: TextPrompt & { close: CloseSheet<string> }): JSX.Element {
  const {
    label,
    initialText,
    maxLength,
    placeholder,
    isOptional = false,
    isMultiline,
    close,
  } = props
  const { hideErrorToast } = useOverlays()
  const [text, setText] = useState(initialText)
  const [hint, setHint] = useState<string>()
  const [isSubmitted, setIsSubmitted] = useState(false)
  const textError = getTextError(text, maxLength)
  const isMissing = textError === 'empty' && !isOptional

  useDismissHandler(text === initialText ? null : () => setHint(strings.common.saveOrCancel))

  function submitText(): void {
    // A prompt that reopens after a failed save still shows that failure.
    hideErrorToast()
    setIsSubmitted(true)
    if (!isMissing && textError !== 'tooLong') close(textError === 'empty' ? '' : text.trim())
  }

  return (
    <SheetContent
      title={label}
      actions={<SaveActions onSave={submitText} onCancel={() => close()} />}
    >
      <TextField
        label={label}
        isLabelHidden
        value={text}
        onChangeText={setText}
        maxLength={maxLength}
        placeholder={placeholder}
        hint={hint}
        error={isSubmitted && isMissing ? strings.common.formatRequired(label) : null}
        isMultiline={isMultiline}
        autoFocus
        onSubmit={submitText}
      />
    </SheetContent>
  )
}
