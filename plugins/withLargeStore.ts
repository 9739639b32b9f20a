import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins.js';

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB. This is a ceiling, not a reservation: about 3,000 three-hour rides. */
const withLargeStore: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((entry) => entry.type !== 'property' || entry.key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: '512' }];
    return gradle;
  });

export default withLargeStore;
