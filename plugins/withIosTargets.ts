import type {ExpoConfig} from 'expo/config';
import {
  type ConfigPlugin,
  IOSConfig,
  type XcodeProject,
  withXcodeProject,
} from 'expo/config-plugins';

/** Swift that cannot live in a pod. The project refers to it where it lies. */
const SOURCES = '../modules/ios-targets';
const EXTENSION = 'ShareExtension';

function addShareExtension(
  project: XcodeProject,
  {ios, version}: ExpoConfig,
): void {
  const {
    bundleIdentifier: appId,
    buildNumber: build = '1',
    appleTeamId: team,
  } = ios!;

  // Without these sections, the app is silently not made to depend on the new target.
  const {objects} = project.hash.project;
  objects.PBXTargetDependency ??= {};
  objects.PBXContainerItemProxy ??= {};

  const source = `${SOURCES}/ShareViewController.swift`;
  const group = project.addPbxGroup([source], EXTENSION, '.');
  project.addToPbxGroup(
    group.uuid,
    project.getFirstProject().firstProject.mainGroup,
  );
  const target = project.addTarget(EXTENSION, 'app_extension', EXTENSION);
  project.addBuildPhase(
    [source],
    'PBXSourcesBuildPhase',
    'Sources',
    target.uuid,
  );

  // Embedding it after the script phases makes Xcode report a cycle with the App Intents step.
  const phases: {comment: string}[] =
    project.getFirstTarget().firstTarget.buildPhases;
  const firstScript = phases.findIndex(({comment}) =>
    comment.startsWith('Bundle React Native'),
  );
  phases.splice(firstScript, 0, phases.pop()!);

  const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
    project,
    target.pbxNativeTarget.buildConfigurationList,
  );
  for (const [, {buildSettings}] of configurations) {
    Object.assign(buildSettings, {
      CODE_SIGN_STYLE: 'Automatic',
      CURRENT_PROJECT_VERSION: build,
      INFOPLIST_FILE: `"${SOURCES}/${EXTENSION}-Info.plist"`,
      MARKETING_VERSION: version,
      PRODUCT_BUNDLE_IDENTIFIER: `"${appId}.share"`,
      ...(team && {DEVELOPMENT_TEAM: team}),
      SWIFT_VERSION: '5.0',
      TARGETED_DEVICE_FAMILY: '1',
    });
  }
}

const withIosTargets: ConfigPlugin = config =>
  withXcodeProject(config, mod => {
    const project = mod.modResults;
    IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
      filepath: `${SOURCES}/DriveIntents.swift`,
      groupName: mod.modRequest.projectName!,
      project,
    });
    addShareExtension(project, mod);
    return mod;
  });

export default withIosTargets;
