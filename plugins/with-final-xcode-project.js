const { writeFileSync } = require('node:fs');

const { XcodeProject } = require('@bacons/xcode');
const { build } = require('@bacons/xcode/json');
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');

/**
 * Calls `modifyProject` when every target exists. @bacons/apple-targets adds the watch target
 * after the `xcodeproj` mods, so only a finalized mod can change it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<(project: XcodeProject, iosDirectory: string) => void>}
 */
const withFinalXcodeProject = (config, modifyProject) =>
    withFinalizedMod(config, [
        'ios',
        (modConfig) => {
            const { projectRoot, platformProjectRoot } = modConfig.modRequest;
            const projectPath = IOSConfig.Paths.getPBXProjectPath(projectRoot);
            const project = XcodeProject.open(projectPath);
            modifyProject(project, platformProjectRoot);
            writeFileSync(projectPath, build(project.toJSON()));
            return modConfig;
        },
    ]);

module.exports = withFinalXcodeProject;
