import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { FieldFrame } from '../ui/FieldFrame'
import { FieldInput } from '../ui/FieldInput'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'

const MAX_QUERY_LENGTH = 100

interface SearchFieldProps {
  query: string
  onChange: (query: string) => void
  onSubmit: () => void
}

export function SearchField({ query, onChange, onSubmit }: SearchFieldProps): JSX.Element {
  const [isFocused, setIsFocused] = useState(false)
  const { search, clearSearch } = strings.timeline.finder
  return (
    <FieldFrame label={search} isLabelHidden isActive={isFocused}>
      <View style={styles.icon}>
        <Icon name="magnify" color="onSurfaceVariant" />
      </View>
      <FieldInput
        aria-label={search}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={search}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={onSubmit}
        onFocusChange={setIsFocused}
        style={styles.input}
      />
      {query !== '' && <IconButton icon="close" label={clearSearch} onPress={() => onChange('')} />}
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md + 2 },
  input: { paddingLeft: spacing.md - 2 },
})
