const withFinalXcodeProject = require('./with-final-xcode-project');

const EMBED_PHASE_NAME = 'Embed Watch Content';

function moveEmbedPhaseAfterResources(phases) {
    const embedIndex = phases.findIndex(({ props }) => props.name === EMBED_PHASE_NAME);
    if (embedIndex === -1) return;

    const [embedPhase] = phases.splice(embedIndex, 1);
    const resourcesIndex = phases.findIndex(({ props }) => props.isa === 'PBXResourcesBuildPhase');
    phases.splice(resourcesIndex + 1, 0, embedPhase);
}

/**
 * @bacons/apple-targets embeds the watch app after the script phases. Xcode reports a dependency
 * cycle if one of those reads the app's Info.plist, as that of expo-dev-launcher does.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withEarlyWatchEmbedding = (config) =>
    withFinalXcodeProject(config, (project) => {
        for (const target of project.rootObject.props.targets) {
            moveEmbedPhaseAfterResources(target.props.buildPhases);
        }
    });

module.exports = withEarlyWatchEmbedding;
