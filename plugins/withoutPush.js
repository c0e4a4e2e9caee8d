const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

/** What expo-notifications and firebase-messaging declare to receive push messages. */
const FIREBASE_COMPONENTS = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function removeFirebaseComponents(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const [tag, names] of Object.entries(FIREBASE_COMPONENTS)) {
    const otherComponents = (application[tag] ?? []).filter(({ $ }) => !names.includes($['android:name']));
    const removals = names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } }));
    application[tag] = [...otherComponents, ...removals];
  }
  return config;
}

/** Keeps notifications local. List it before expo-notifications, since plugins modify the files in reverse order. */
module.exports = function withoutPush(config) {
  return withAndroidManifest(withEntitlementsPlist(config, removePushEntitlement), removeFirebaseComponents);
};
