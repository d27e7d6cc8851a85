import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import mapValues from 'lodash/mapValues';
import plist from 'plist';

/** Prebuild can write to these, or resolves paths from their location. */
const COPIED_PATHS = ['app.config.ts', 'package.json', 'targets'];
const LINKED_PATHS = ['assets', 'modules', 'node_modules', 'plugins'];

/** Runs `expo prebuild` in a temporary directory, so that a developer's ios/ is left as it is. */
export function generateProject(environment: Record<string, string>) {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'pacenote-')));
  for (const name of COPIED_PATHS) cpSync(name, path.join(directory, name), { recursive: true });
  for (const name of LINKED_PATHS) symlinkSync(path.resolve(name), path.join(directory, name));
  execFileSync('npx', ['expo', 'prebuild', '--platform', 'ios', '--no-install'], {
    cwd: directory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'pipe',
  });

  const iosDirectory = path.join(directory, 'ios');
  const project = XcodeProject.open(path.join(iosDirectory, 'Pacenote.xcodeproj/project.pbxproj'));

  function readText(relativePath): string {
    return readFileSync(path.join(iosDirectory, relativePath), 'utf8');
  }

  function readPlist(relativePath) {
    return plist.parse(readText(relativePath));
  }

  function getTarget(name: string) {
    const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
    if (!PBXNativeTarget.is(target)) throw new Error(`The project has no target named "${name}"`);
    return target;
  }

  function getSettings(targetName: string): Record<string, string> {
    return mapValues(getTarget(targetName).getDefaultConfiguration().props.buildSettings, String);
  }

  return {
    directory,
    readText,
    readPlist,
    getSettings,
    readInfoPlist: (targetName) => readPlist(getSettings(targetName).INFOPLIST_FILE),
    readEntitlements: (targetName) => readPlist(getSettings(targetName).CODE_SIGN_ENTITLEMENTS),
    listPhasePaths: (targetName, phaseName) =>
      getTarget(targetName)
        .props.buildPhases.filter(
          ({ props }) => ('name' in props ? props.name : props.isa) === phaseName,
        )
        .flatMap(({ props }) => props.files.map((file) => file.props.fileRef?.props.path)),
    /** Returns the files of targets/watch/ that the watch app omits, or that another target adds. */
    listWatchExceptions: (targetName) =>
      getTarget('watch')
        .props.fileSystemSynchronizedGroups?.flatMap(({ props }) => props.exceptions ?? [])
        .filter(({ props }) => 'target' in props && props.target === getTarget(targetName))
        .flatMap(({ props }) => props.membershipExceptions),
  };
}
