const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const createMethods = (url) => `  override fun onNewIntent(intent: android.content.Intent) {
    convertHealthPrivacyIntent(intent)
    super.onNewIntent(intent)
  }

  private fun convertHealthPrivacyIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.setAction(android.content.Intent.ACTION_VIEW)
      intent.setData(android.net.Uri.parse("${url}"))
    }
  }`;

/** Throws if no line of `source` matches `anchor`. */
function insertCodeBefore(source, { anchor, tag, code }) {
    return CodeGenerator.mergeContents({
        src: source,
        newSrc: code,
        tag,
        anchor,
        offset: 0,
        comment: '//',
    }).contents;
}

/**
 * Health Connect requests the privacy policy with an intent that has no URL, which React Native
 * ignores. This converts the intent to a deep link to /privacy.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withHealthPrivacyLink = (config) =>
    withMainActivity(config, (activityConfig) => {
        const activity = activityConfig.modResults;
        activity.contents = insertCodeBefore(activity.contents, {
            anchor: /override fun onCreate\(/,
            tag: 'health-privacy-methods',
            code: createMethods(`${config.scheme}://privacy`),
        });
        activity.contents = insertCodeBefore(activity.contents, {
            anchor: /super\.onCreate\(/,
            tag: 'health-privacy-launch',
            code: '    convertHealthPrivacyIntent(intent)',
        });
        return activityConfig;
    });

module.exports = withHealthPrivacyLink;
