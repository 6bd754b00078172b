import { fonts } from '../../src/styles/typography';

/** Must finish before the first render, or lists measure a fallback font. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.values(fonts).map(async family => {
      const font = new FontFace(
        family,
        `url(/assets/assets/fonts/${family}.ttf)`,
      );
      document.fonts.add(await font.load());
    }),
  );
}
