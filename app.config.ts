import { type ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BUNDLE_ID = process.env.PACENOTE_BUNDLE_ID ?? 'app.pacenote';
const BACKGROUND_COLOR = '#080808';
const PLAN_FILE_TYPE = 'app.pacenote.plan';
const PLAN_FILE_DESCRIPTION = 'Pacenote plan';

const PLAN_FILE_INFO = {
  UTExportedTypeDeclarations: [
    {
      UTTypeIdentifier: PLAN_FILE_TYPE,
      UTTypeDescription: PLAN_FILE_DESCRIPTION,
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: { 'public.filename-extension': ['pacenote'] },
    },
  ],
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: PLAN_FILE_DESCRIPTION,
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Owner',
      LSItemContentTypes: [PLAN_FILE_TYPE],
    },
    // Mail and chat apps can change or drop the extension of an attachment.
    {
      CFBundleTypeName: 'Renamed Pacenote plan',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: ['public.json', 'public.data'],
    },
  ],
  LSSupportsOpeningDocumentsInPlace: false,
};

// Only the watch app asks for these, but the system shares both permissions with the phone app.
const WATCH_PERMISSION_INFO = {
  NSLocationWhenInUseUsageDescription:
    'Pacenote uses your watch’s location during a run to coach your pace and draw your route.',
  NSMotionUsageDescription:
    'Pacenote uses your watch’s motion to measure distance indoors and when GPS drops out.',
};

// The plan is in key-value storage. The container stays empty and hidden from iCloud Drive: it
// exists for `ubiquityIdentityToken`, the iCloud Drive call that tells who is signed in.
const ICLOUD_ENTITLEMENTS = {
  'com.apple.developer.ubiquity-kvstore-identifier': `$(TeamIdentifierPrefix)${BUNDLE_ID}`,
  'com.apple.developer.icloud-services': ['CloudDocuments'],
  'com.apple.developer.icloud-container-identifiers': [`iCloud.${BUNDLE_ID}`],
  'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${BUNDLE_ID}`],
};

const config: ExpoConfig = {
  name: 'Pacenote',
  slug: 'pacenote',
  version,
  platforms: ['ios'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  // This applies to iPhone. With `supportsTablet`, iPad has all four orientations.
  orientation: 'portrait',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    buildNumber: '1',
    deploymentTarget: '18.0',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: ICLOUD_ENTITLEMENTS,
    infoPlist: { ...PLAN_FILE_INFO, ...WATCH_PERMISSION_INFO },
    // `pod install` adds the reasons that React Native and the libraries declare.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    },
  },
  // The modifications of a plugin are applied after those of the plugins below it.
  plugins: [
    './plugins/withoutPushEntitlement',
    './plugins/withWatchApp',
    '@bacons/apple-targets',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Pacenote reads your runs to set your paces from a recent 5K and to bring back your history on a new device.',
        NSHealthUpdateUsageDescription:
          'Pacenote saves each run with its route and effort, so it counts toward your rings.',
      },
    ],
    // An app that is built with Xcode 27 terminates at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
