import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics'

import { ignoreError } from '@/utils/async'

import type { Haptics } from '../device'

const EFFECT_PLAYERS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
}

export const haptics: Haptics = {
  play(effect) {
    EFFECT_PLAYERS[effect]().catch(ignoreError)
  },
}
