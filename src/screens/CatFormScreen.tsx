import { useState, type JSX } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'

import { CatFields } from '@/components/cats/CatFields'
import { CatPortrait } from '@/components/cats/CatPortrait'
import { useCatDeletion } from '@/components/cats/use-cat-deletion'
import { PrintFrame } from '@/components/photos/PrintFrame'
import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useDiscardGuard } from '@/components/ui/use-discard-guard'
import { validateCatInput, type CatInput } from '@/domain/cat-input'
import { getCat, getOverlayPhoto } from '@/domain/library'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { addCat, updateCat } from '@/store/cat-actions'
import { spacing } from '@/theme/tokens'

export function CatFormScreen({ navigation, route }: RootScreenProps<'CatForm'>): JSX.Element {
  const context = useAppContext()
  const [library] = useState(context.store.getState().library)
  const cat = route.params.catId === undefined ? undefined : getCat(library, route.params.catId)
  const initialInput: CatInput = { name: cat?.name ?? '', startDate: cat?.startDate ?? null }
  const [input, setInput] = useState(initialInput)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const errors = validateCatInput(input, context.services.clock.getCurrentTime())
  const printWidth = Math.round(Math.min(150, useWindowDimensions().height * 0.18))
  const confirmAndDeleteCat = useCatDeletion()
  const liftGuard = useDiscardGuard(
    input.name !== initialInput.name || input.startDate !== initialInput.startDate
  )

  const save = useAsyncAction(async () => {
    setIsSubmitted(true)
    if (errors.name || errors.startDate || !navigation.isFocused()) return
    if (cat) {
      await updateCat(context, cat.id, input)
      liftGuard()
      navigation.goBack()
    } else {
      const { id } = await addCat(context, input)
      liftGuard()
      navigation.replace('CatDetail', { catId: id })
    }
  })

  const deletion = useAsyncAction(async () => {
    if (!cat || !(await confirmAndDeleteCat(cat))) return
    liftGuard()
    navigation.popToTop()
  })

  return (
    <Screen>
      <ScreenHeader
        leading="cancel"
        title={cat ? strings.cats.form.editTitle : strings.cats.form.addTitle}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.print}>
            <PrintFrame
              width={printWidth}
              caption={{ title: input.name.trim(), date: null }}
              hasTape
              tiltDegrees={-3}
            >
              <CatPortrait photo={cat && getOverlayPhoto(library, cat.id)} />
            </PrintFrame>
          </View>
          <CatFields
            input={input}
            errors={isSubmitted ? errors : null}
            onChange={changes => setInput(current => ({ ...current, ...changes }))}
          />
          <View style={styles.actions}>
            <Button label={strings.common.save} isBusy={save.isRunning} onPress={save.run} />
            {cat && (
              <Button
                variant="destructiveText"
                label={strings.cats.formatDelete(cat.name)}
                onPress={deletion.run}
              />
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg + 4, padding: spacing.lg },
  print: { alignItems: 'center', paddingBottom: spacing.xs },
  actions: { marginTop: 'auto', gap: spacing.sm },
})
