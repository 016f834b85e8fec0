import { fileURLToPath } from 'node:url';
import { NodeCompiler, type CompileDocArgs } from '@myriaddreamin/typst-ts-node-compiler';

const ALPHABET_FAMILIES = [
  'Noto Sans',
  'Noto Sans Arabic',
  'Noto Sans Armenian',
  'Noto Sans Bengali',
  'Noto Sans Devanagari',
  'Noto Sans Ethiopic',
  'Noto Sans Georgian',
  'Noto Sans Gujarati',
  'Noto Sans Gurmukhi',
  'Noto Sans Hebrew',
  'Noto Sans Kannada',
  'Noto Sans Khmer',
  'Noto Sans Lao',
  'Noto Sans Malayalam',
  'Noto Sans Myanmar',
  'Noto Sans Oriya',
  'Noto Sans Sinhala',
  'Noto Sans Tamil',
  'Noto Sans Telugu',
  'Noto Sans Thaana',
  'Noto Sans Thai',
  'Noto Serif Tibetan',
];
// In fallback order. Chinese and Japanese share most characters, but draw many of them differently.
const FONT_FAMILIES = [...ALPHABET_FAMILIES, 'Noto Sans SC', 'Noto Sans JP', 'Noto Sans KR', 'Noto Emoji'];
const JAPANESE_FONT_FAMILIES = [...ALPHABET_FAMILIES, 'Noto Sans JP', 'Noto Sans SC', 'Noto Sans KR', 'Noto Emoji'];
// A Japanese address has more kana than this, and a Chinese lease with one Japanese name has fewer.
const MIN_KANA_TO_HAN_RATIO = 0.02;
const FONT_WEIGHT_DIRECTORIES = ['400Regular', '700Bold'];
const MAX_CACHE_AGE = 10;

// `fallback: false` excludes system fonts, so the output is the same on every host.
const PREAMBLE = `
#let data = json(bytes(sys.inputs.data))
#set text(font: json(bytes(sys.inputs.fonts)), fallback: false)
`;

function getFontDirectories(family: string): string[] {
  const packageUrl = import.meta.resolve(`@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`);
  return FONT_WEIGHT_DIRECTORIES.map((directory) => fileURLToPath(new URL(directory, packageUrl)));
}

function isJapaneseText(text: string): boolean {
  const kanaCount = text.match(/[\p{Script=Hiragana}\p{Script=Katakana}]/gu)?.length ?? 0;
  const hanCount = text.match(/\p{Script=Han}/gu)?.length ?? 0;
  return kanaCount > hanCount * MIN_KANA_TO_HAN_RATIO;
}

let compiler: NodeCompiler | undefined;

/**
 * Compiles a Typst `template`, which reads its values from the variable `data`. Values travel as JSON and so are never
 * markup. `exportDocument` selects the format, as in `(compiler, source) => compiler.pdf(source)`.
 */
export function renderTemplate<Output>(
  template: string,
  data: object,
  exportDocument: (compiler: NodeCompiler, source: CompileDocArgs) => Output,
): Output {
  compiler ??= NodeCompiler.create({ fontArgs: [{ fontPaths: FONT_FAMILIES.flatMap(getFontDirectories) }] });
  const dataJson = JSON.stringify(data);
  const fontFamilies = isJapaneseText(dataJson) ? JAPANESE_FONT_FAMILIES : FONT_FAMILIES;
  const inputs = { data: dataJson, fonts: JSON.stringify(fontFamilies) };
  try {
    return exportDocument(compiler, { mainFileContent: PREAMBLE + template, inputs });
  } finally {
    compiler.evictCache(MAX_CACHE_AGE);
  }
}
