const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { withXcodeProjectBeta } = require('@bacons/apple-targets/build/with-bacons-xcode');
const {
  PBXFileReference,
  PBXFileSystemSynchronizedBuildFileExceptionSet: ExceptionSet,
} = require('@bacons/xcode');
const { buildWatchEngine } = require('./buildWatchEngine');

// These paths are relative to ios/.
const ENGINE_SCRIPT_PATH = 'WatchEngine.js';
const WATCH_DIRECTORY = '../targets/watch';

// These paths are relative to the watch directory.
const PRIVACY_MANIFEST_PATH = 'PrivacyInfo.xcprivacy';
const POD_PATHS = ['QuickJS.podspec', 'pods.rb'];
const WIDGET_SOURCE_PATHS = [
  'Theme/CardBackground.swift',
  'Theme/Colors.swift',
  'Theme/ProfileChart.swift',
  '_shared/Appearance.swift',
  '_shared/ScheduleSnapshot.swift',
  '_shared/ScheduleStore.swift',
];

function getTarget(project, name) {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  if (!target) throw new Error(`The Xcode project has no target named "${name}"`);
  return target;
}

function addResource(project, target, resourcePath) {
  const fileRef = PBXFileReference.create(project, {
    path: resourcePath,
    lastKnownFileType: 'text',
    sourceTree: '<group>',
  });
  project.rootObject.props.mainGroup.props.children.push(fileRef);
  target.getResourcesBuildPhase().createFile({ fileRef });
}

/** An exception removes a file from the target that owns its group, and adds it to any other. */
function setFileMembership(project, watch, widget) {
  const { exceptions } = watch.props.fileSystemSynchronizedGroups[0].props;
  const watchExceptions = exceptions.find(({ props }) => props.target === watch);
  watchExceptions.props.membershipExceptions.push(...POD_PATHS, PRIVACY_MANIFEST_PATH);
  exceptions.push(
    ExceptionSet.create(project, { target: widget, membershipExceptions: WIDGET_SOURCE_PATHS }),
  );
  // `pod install` adds the phone's manifest to every app that lists none among its resources.
  addResource(project, watch, `${WATCH_DIRECTORY}/${PRIVACY_MANIFEST_PATH}`);
}

/** Completes the targets of @bacons/apple-targets with the engine and the widget's sources. */
function withWatchApp(config) {
  return withXcodeProjectBeta(config, (modConfig) => {
    const { modResults: project, modRequest } = modConfig;
    const watch = getTarget(project, 'watch');
    const widget = getTarget(project, 'watchwidget');

    const scriptPath = path.join(modRequest.platformProjectRoot, ENGINE_SCRIPT_PATH);
    writeFileSync(scriptPath, buildWatchEngine());
    addResource(project, watch, ENGINE_SCRIPT_PATH);
    watch.setBuildSetting('SWIFT_OBJC_BRIDGING_HEADER', `${WATCH_DIRECTORY}/Bridge/EngineBridge.h`);

    setFileMembership(project, watch, widget);
    for (const target of [watch, widget]) {
      target.setBuildSetting('PHONE_BUNDLE_IDENTIFIER', modConfig.ios.bundleIdentifier);
    }
    return modConfig;
  });
}

module.exports = withWatchApp;
