import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics'

import type { Haptics } from '../device'
import { createErrorLogger, type Logger } from '../logger'

const EFFECT_PLAYERS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
}

export function createHaptics(logger: Logger): Haptics {
  return {
    play(effect) {
      EFFECT_PLAYERS[effect]().catch(createErrorLogger(logger, 'playHaptics'))
    },
  }
}
