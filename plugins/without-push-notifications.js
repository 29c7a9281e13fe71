const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins')

/** Declared by expo-notifications and by firebase-messaging, whose classes it needs to link. */
const PUSH_COMPONENT_NAMES = {
  service: [
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    'com.google.firebase.messaging.FirebaseMessagingService',
  ],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
}

function withoutPushComponents(config) {
  return withAndroidManifest(config, manifestConfig => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults)
    for (const [elementName, names] of Object.entries(PUSH_COMPONENT_NAMES)) {
      application[elementName] = [
        ...(application[elementName] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map(name => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ]
    }
    return manifestConfig
  })
}

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, entitlementsConfig => {
    delete entitlementsConfig.modResults['aps-environment']
    return entitlementsConfig
  })
}

/**
 * Leaves expo-notifications only its local reminders. List it before that plugin, because mods run
 * in reverse order.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushNotifications(config) {
  return withoutPushEntitlement(withoutPushComponents(config))
}
