import displayFontUrl from '@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf?url';
import storyFontUrl from '@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf?url';
import { fonts } from '@glimmerlane/mobile/src/theme/theme';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const FONT_URLS = {
  [fonts.display]: displayFontUrl,
  [fonts.story]: storyFontUrl,
  MaterialDesignIcons: iconFontUrl,
};

/** Registers the fonts that the native projects bundle as assets. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}
