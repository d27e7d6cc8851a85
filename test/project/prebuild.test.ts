import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { version } from '@/package.json';
import { generateProject } from './generateProject';

const PHONE = 'Pacenote';
const WATCH = 'watch';
const WIDGET = 'watchwidget';

const BUNDLE_ID = 'com.example.pacenote';
const TEAM_ID = 'ABCDE12345';
const APP_GROUPS = 'com.apple.security.application-groups';
const HEALTHKIT = 'com.apple.developer.healthkit';
const KEY_VALUE_STORE = 'com.apple.developer.ubiquity-kvstore-identifier';

let project: ReturnType<typeof generateProject>;

beforeAll(() => {
  project = generateProject({ PACENOTE_BUNDLE_ID: BUNDLE_ID, APPLE_TEAM_ID: TEAM_ID });
});

afterAll(() => rmSync(project.directory, { recursive: true }));

it.each([
  [PHONE, BUNDLE_ID],
  [WATCH, `${BUNDLE_ID}.watch`],
  [WIDGET, `${BUNDLE_ID}.watch.widget`],
])('signs %s with the identifiers from the environment', (target, expectedBundleId) => {
  expect(project.getSettings(target)).toMatchObject({
    PRODUCT_BUNDLE_IDENTIFIER: expectedBundleId,
    DEVELOPMENT_TEAM: TEAM_ID,
  });
});

it.each([
  [PHONE, 'IPHONEOS_DEPLOYMENT_TARGET', 18],
  [WATCH, 'WATCHOS_DEPLOYMENT_TARGET', 11],
  [WIDGET, 'WATCHOS_DEPLOYMENT_TARGET', 11],
])('sets the minimum system version of %s', (target, settingName, expectedVersion) => {
  expect(Number(project.getSettings(target)[settingName])).toBe(expectedVersion);
});

it.each([WATCH, WIDGET])('gives %s the version and build number of the phone app', (target) => {
  const { MARKETING_VERSION, CURRENT_PROJECT_VERSION } = project.getSettings(target);
  expect(MARKETING_VERSION).toBe(version);
  expect(project.readInfoPlist(PHONE)).toMatchObject({
    CFBundleShortVersionString: version,
    CFBundleVersion: CURRENT_PROJECT_VERSION,
  });
});

it.each([WATCH, WIDGET])('tells %s the App Group to which it is entitled', (target) => {
  const settings = project.getSettings(target);
  const appGroup = project
    .readInfoPlist(target)
    .PacenoteAppGroup.replace(/\$\((\w+)\)/, (_match, settingName) => settings[settingName]);
  expect(project.readEntitlements(target)[APP_GROUPS]).toEqual([appGroup]);
});

it.each([
  ['Pacenote', 'CA92.1'],
  ['../targets/watch', '1C8F.1'],
  ['../targets/watch-widget', '1C8F.1'],
])('declares the use of user defaults in the privacy manifest of %s', (directory, reason) => {
  const manifest = project.readPlist(`${directory}/PrivacyInfo.xcprivacy`);
  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
  });
});

describe.each([PHONE, WATCH])('the Info.plist of %s', (target) => {
  it.each(['HealthShare', 'HealthUpdate', 'LocationWhenInUse', 'Motion'])(
    'explains the %s permission',
    (name) => {
      expect(project.readInfoPlist(target)[`NS${name}UsageDescription`]).toMatch(/^Pacenote /);
    },
  );
});

describe('the phone app', () => {
  it('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(project.readInfoPlist(PHONE)).toHaveProperty('UIApplicationSceneManifest');
    expect(project.readText('Pacenote/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });

  it('embeds the watch app', () => {
    expect(project.listPhasePaths(PHONE, 'Embed Watch Content')).toEqual(['watch.app']);
  });

  it('has only the entitlements for Health and iCloud', () => {
    expect(Object.keys(project.readEntitlements(PHONE))).toEqual([
      HEALTHKIT,
      'com.apple.developer.icloud-container-identifiers',
      'com.apple.developer.icloud-services',
      'com.apple.developer.ubiquity-container-identifiers',
      KEY_VALUE_STORE,
    ]);
  });

  it('shows no directory in iCloud Drive', () => {
    expect(project.readInfoPlist(PHONE)).not.toHaveProperty('NSUbiquitousContainers');
  });

  it('runs on iPad in every orientation', () => {
    expect(project.getSettings(PHONE).TARGETED_DEVICE_FAMILY).toBe('1,2');
    expect(project.readInfoPlist(PHONE)['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('owns the .pacenote file type', () => {
    const { UTExportedTypeDeclarations, CFBundleDocumentTypes } = project.readInfoPlist(PHONE);
    expect(UTExportedTypeDeclarations[0]).toMatchObject({
      UTTypeIdentifier: 'app.pacenote.plan',
      UTTypeTagSpecification: { 'public.filename-extension': ['pacenote'] },
    });
    expect(CFBundleDocumentTypes[0]).toMatchObject({
      LSHandlerRank: 'Owner',
      LSItemContentTypes: ['app.pacenote.plan'],
    });
  });

  it('receives a copy of an opened file, so that deleting it spares the original', () => {
    expect(project.readInfoPlist(PHONE).LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('compiles the Siri intent', () => {
    expect(project.listWatchExceptions(PHONE)).toContain('_shared/TodayRunIntent.swift');
  });

  it('installs its pods for iOS 18, below which autolinking skips the local modules', () => {
    const podfileProperties = JSON.parse(project.readText('Podfile.properties.json'));
    expect(podfileProperties['ios.deploymentTarget']).toBe('18.0');
  });

  it('links the local modules', () => {
    const command = ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'];
    const { modules } = JSON.parse(execFileSync('npx', command, { encoding: 'utf8' }));
    const podNames = modules.flatMap(({ pods }) => pods.map(({ podName }) => podName));
    expect(podNames).toEqual(expect.arrayContaining(['WatchLink', 'WorkoutEffort']));
  });
});

describe('the watch app', () => {
  it('names the phone app as its companion', () => {
    expect(project.getSettings(WATCH).INFOPLIST_KEY_WKCompanionAppBundleIdentifier).toBe(BUNDLE_ID);
  });

  it('embeds the widget', () => {
    const embeddedPaths = project.listPhasePaths(WATCH, 'Embed Foundation Extensions');
    expect(embeddedPaths).toEqual(['watchwidget.appex']);
  });

  it('has only the entitlements for Health, the widget and the key-value store of the phone', () => {
    expect(project.readEntitlements(WATCH)).toEqual({
      [HEALTHKIT]: true,
      [APP_GROUPS]: [`group.${BUNDLE_ID}`],
      [KEY_VALUE_STORE]: project.readEntitlements(PHONE)[KEY_VALUE_STORE],
    });
  });

  it('lists each background mode under the key that the App Store requires', () => {
    expect(project.readInfoPlist(WATCH)).toMatchObject({
      WKBackgroundModes: ['workout-processing'],
      UIBackgroundModes: ['audio', 'location'],
    });
  });

  it('lists the engine and its own privacy manifest as resources', () => {
    expect(project.listPhasePaths(WATCH, 'PBXResourcesBuildPhase')).toEqual([
      'WatchEngine.js',
      '../targets/watch/PrivacyInfo.xcprivacy',
    ]);
  });

  it('copies neither its build files nor a second privacy manifest', () => {
    expect(project.listWatchExceptions(WATCH)).toEqual(
      expect.arrayContaining(['pods.rb', 'QuickJS.podspec', 'PrivacyInfo.xcprivacy']),
    );
  });

  it('holds a script that defines the function which the bridge calls', () => {
    const script = `${project.readText('WatchEngine.js')}; typeof PacenoteEngine.dispatchEvent`;
    expect(runInNewContext(script)).toBe('function');
  });

  it('imports the bridge through its bridging header', () => {
    const headerPath = project.getSettings(WATCH).SWIFT_OBJC_BRIDGING_HEADER;
    expect(project.readText(headerPath)).toContain('engine_bridge_dispatch_event');
  });

  it('has an icon', () => {
    const iconSetPath = '../targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json';
    expect(JSON.parse(project.readText(iconSetPath)).images).toMatchObject([
      { platform: 'watchos', size: '1024x1024' },
    ]);
  });
});

describe('the widget', () => {
  it('has only the entitlement for the App Group', () => {
    expect(Object.keys(project.readEntitlements(WIDGET))).toEqual([APP_GROUPS]);
  });

  it('compiles the theme and the shared files, except for the Siri intent', () => {
    const expectedPaths = ['Theme', '_shared']
      .flatMap((name) => readdirSync(`targets/watch/${name}`).map((file) => `${name}/${file}`))
      .filter((sourcePath) => sourcePath.endsWith('.swift') && !sourcePath.includes('Intent'));
    expect(project.listWatchExceptions(WIDGET)).toEqual(expectedPaths);
  });
});
