import { fonts } from "../../utils/theme.js";

const NO_WRAP_PX = 1e5;

/**
 * Sets single lines with Skia's Paragraph, which shapes any script and on a phone falls back to the system's fonts.
 * A lettering has `measure(text, { size, bold })`, and `draw(canvas, item)` for a `textItem`.
 */
export function createParagraphLettering(Skia, typefaces) {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const weight of Object.keys(fonts)) provider.registerFont(typefaces[weight], fonts[weight]);
  // One builder serves every line, since it remembers the fallback fonts that it has found.
  const builder = Skia.ParagraphBuilder.Make({ disableHinting: true }, provider);

  function withLine(text, { size, bold, colour = "black" }, read) {
    builder.reset();
    builder.pushStyle({ fontFamilies: [bold ? fonts.bold : fonts.regular], fontSize: size, color: Skia.Color(colour) });
    builder.addText(text);
    const paragraph = builder.build();
    paragraph.layout(NO_WRAP_PX);
    const result = read(paragraph);
    paragraph.dispose();
    return result;
  }

  return {
    measure: (text, style) => withLine(text, style, (paragraph) => paragraph.getMaxIntrinsicWidth()),
    draw: (canvas, item) =>
      withLine(item.text, item, (paragraph) => paragraph.paint(canvas, item.x, item.y - paragraph.getHeight() / 2)),
  };
}
