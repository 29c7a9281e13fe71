import isEqual from 'fast-deep-equal'
import { useState, type JSX } from 'react'
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'

import { CatFields } from '@/components/cats/CatFields'
import { CatPortrait } from '@/components/cats/CatPortrait'
import { useCatDeletion } from '@/components/cats/use-cat-deletion'
import { PrintFrame } from '@/components/photos/PrintFrame'
import { ActionBar } from '@/components/ui/ActionBar'
import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useDiscardGuard } from '@/components/ui/use-discard-guard'
import { useFocusedInputScroll } from '@/components/ui/use-focused-input-scroll'
import { createCatInput, normalizeCatInput, validateCatInput } from '@/domain/cat-input'
import { getCat } from '@/domain/library'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useScrollOverflow } from '@/hooks/use-scroll-overflow'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { addCat, updateCat } from '@/store/cat-actions'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

const PRINT_WIDTH = 112

export function CatFormScreen({ navigation, route }: RootScreenProps<'CatForm'>): JSX.Element {
  const context = useAppContext()
  const [library] = useState(context.store.getState().library)
  const cat = route.params.catId === undefined ? undefined : getCat(library, route.params.catId)
  const initialInput = createCatInput(cat)
  const [input, setInput] = useState(initialInput)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const normalizedInput = normalizeCatInput(input)
  const errors = validateCatInput(normalizedInput, cat, context.services.clock.getCurrentTime())
  const { isOverflowing, viewportHeight, scrollProps } = useScrollOverflow()
  const scrollRefs = useFocusedInputScroll(viewportHeight)
  const confirmAndDeleteCat = useCatDeletion()
  const disableDiscardGuard = useDiscardGuard(!isEqual(input, initialInput))

  const save = useAsyncAction(async () => {
    setIsSubmitted(true)
    if (!navigation.isFocused()) return
    if (Object.values(errors).some(Boolean)) {
      // The fields that can be invalid are the first ones.
      scrollRefs.ref.current?.scrollTo({ y: 0 })
      return
    }
    // The keyboard would cover the toast of a failed save.
    Keyboard.dismiss()
    if (cat) {
      await updateCat(context, cat.id, normalizedInput)
      disableDiscardGuard()
      navigation.goBack()
    } else {
      const { id } = await addCat(context, normalizedInput)
      disableDiscardGuard()
      navigation.replace('CatDetail', { catId: id })
    }
  })

  const deletion = useAsyncAction(async () => {
    if (!cat || !(await confirmAndDeleteCat(cat))) return
    disableDiscardGuard()
    navigation.popToTop()
  })

  return (
    <Screen>
      <ScreenHeader
        leading="cancel"
        title={cat ? strings.cats.form.editTitle : strings.cats.form.addTitle}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView
          {...scrollRefs}
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {!cat && (
            <View style={styles.print}>
              <PrintFrame
                width={PRINT_WIDTH}
                caption={{ title: input.name.trim(), date: null }}
                hasTape
                tiltDegrees={-3}
              >
                <CatPortrait />
              </PrintFrame>
            </View>
          )}
          <CatFields
            input={input}
            errors={isSubmitted ? errors : null}
            onChange={changes => setInput(current => ({ ...current, ...changes }))}
          />
          {cat && (
            <Button
              variant="destructiveText"
              label={strings.cats.formatDelete(cat.name)}
              onPress={deletion.run}
            />
          )}
        </ScrollView>
        <ActionBar hasDivider={isOverflowing}>
          <Button
            label={strings.common.save}
            maxFontScale={MAX_BAR_FONT_SCALE}
            isBusy={save.isRunning}
            onPress={save.run}
          />
        </ActionBar>
      </KeyboardAvoidingView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg + 4, padding: spacing.lg },
  print: { alignItems: 'center', paddingBottom: spacing.xs },
})
