import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import backdrop from '../../../assets/backdrop.jpg';
import logo from '../../../assets/logo.png';
import { AboveKeyboard } from '../../components/AboveKeyboard';
import { FormScroll } from '../../components/FormScroll';
import { Text } from '../../components/Text';
import { CONSTANT_INKS, FROSTED, PaletteContext, SPACE } from '../../theme';

/** The pit at dusk with the app's logo and name: the frame of every screen outside an account. */
export function Backdrop({ children }: { children: ReactNode }): ReactElement {
  return (
    <PaletteContext value={FROSTED}>
      <AboveKeyboard style={styles.ground}>
        <Image aria-hidden source={backdrop} style={styles.picture} />
        <LinearGradient colors={CONSTANT_INKS.backdropShade} style={StyleSheet.absoluteFill} />
        <SafeAreaView style={styles.safe}>
          <FormScroll contentContainerStyle={styles.content}>
            <View style={styles.brand}>
              <Image aria-hidden source={logo} style={styles.logo} />
              <Text role="heading" variant="display" style={styles.centred}>
                Mining Daily Log
              </Text>
              <Text ink="secondary" style={styles.centred}>
                Every shift on record, signal or not.
              </Text>
            </View>
            {children}
          </FormScroll>
        </SafeAreaView>
      </AboveKeyboard>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: CONSTANT_INKS.backdrop, flex: 1 },
  picture: { ...StyleSheet.absoluteFillObject, height: '100%', width: '100%' },
  safe: { flex: 1 },
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: SPACE.lg,
    justifyContent: 'center',
    maxWidth: 440,
    padding: SPACE.xl,
    width: '100%',
  },
  brand: { gap: SPACE.xs, marginBottom: SPACE.xl },
  logo: { alignSelf: 'center', height: 96, marginBottom: SPACE.md, width: 96 },
  centred: { textAlign: 'center' },
});
