import { listJoinCandidates, type CatPair } from '@/domain/cat-joins'
import { getCats } from '@/domain/library'
import type { Cat } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'

import { Button } from '../ui/Button'
import { SheetContent } from '../ui/SheetContent'

/**
 * Returns a function that asks, for each of a backup's cats that has a namesake on the phone,
 * whether they are one cat. It resolves with the pairs to join, or with null on dismissal.
 */
export function useCatJoinPrompt(): (incomingCats: readonly Cat[]) => Promise<CatPair[] | null> {
  const { store } = useAppContext()
  const { showSheet } = useOverlays()
  const joinStrings = strings.backup.restore.join

  function promptForJoin({ incomingCat }: CatPair): Promise<boolean | undefined> {
    return showSheet<boolean>(close => (
      <SheetContent
        icon="cat"
        {...joinStrings.formatQuestion(incomingCat.name)}
        actions={
          <>
            <Button label={joinStrings.same} onPress={() => close(true)} />
            <Button
              variant="secondary"
              label={joinStrings.different}
              onPress={() => close(false)}
            />
            <Button variant="text" label={strings.common.cancel} onPress={() => close()} />
          </>
        }
      />
    ))
  }

  return async incomingCats => {
    const pairs: CatPair[] = []
    for (const pair of listJoinCandidates(getCats(store.getState().library), incomingCats)) {
      const isJoined = pairs.some(
        other => other.storedCat === pair.storedCat || other.incomingCat === pair.incomingCat
      )
      if (isJoined) continue
      const isSame = await promptForJoin(pair)
      if (isSame === undefined) return null
      if (isSame) pairs.push(pair)
    }
    return pairs
  }
}
