import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ON_CREATE = /override fun onCreate\(savedInstanceState: Bundle\?\) \{/;

const kotlinFor = (
  link: string,
): string => `private fun asRationaleLink(intent: android.content.Intent): android.content.Intent {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${link}")
    }
    return intent
  }

  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(asRationaleLink(intent))
  }

  $&
    asRationaleLink(intent)`;

/** Health Connect asks the app to explain its permissions by an intent with no address. This turns it into a link. */
const withHealthRationale: ConfigPlugin = (config) =>
  withMainActivity(config, (activity) => {
    const { contents } = activity.modResults;
    if (contents.includes('asRationaleLink')) return activity;
    if (!ON_CREATE.test(contents)) throw new Error('MainActivity has no onCreate to add the health rationale to.');
    activity.modResults.contents = contents.replace(ON_CREATE, kotlinFor(`${config.scheme}://health-privacy`));
    return activity;
  });

export default withHealthRationale;
