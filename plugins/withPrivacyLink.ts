import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

import { PRIVACY_URL } from '../constants/links.json';

const METHODS_SOURCE = `  private fun rewritePrivacyIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${PRIVACY_URL}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    rewritePrivacyIntent(intent)
    super.onNewIntent(intent)
  }`;

const INSERTIONS = [
  { tag: 'hiyori-privacy-methods', anchor: /override fun onCreate\(/, newSrc: METHODS_SOURCE },
  {
    tag: 'hiyori-privacy-launch',
    anchor: /super\.onCreate\(/,
    newSrc: '    rewritePrivacyIntent(intent)',
  },
];

/** Turns Health Connect's privacy policy intents, which Linking ignores, into PRIVACY_URL. */
const withPrivacyLink: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const mainActivity = modConfig.modResults;
    for (const insertion of INSERTIONS) {
      const options = { ...insertion, src: mainActivity.contents, offset: 0, comment: '//' };
      mainActivity.contents = CodeGenerator.mergeContents(options).contents;
    }
    return modConfig;
  });

export default withPrivacyLink;
