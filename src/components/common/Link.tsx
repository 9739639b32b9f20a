import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from './Tappable';
import { Note } from './Text';

/** A link out of the app. */
export function Link({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <Tappable role="link" onPress={() => void openURL(url).catch(() => {})} style={styles.link}>
      <Note style={styles.text}>{label}</Note>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', alignSelf: 'flex-start', maxWidth: '100%' },
  text: { textDecorationLine: 'underline' },
});
